import { router, type Href } from 'expo-router';
import { Fragment } from 'react';
import { HoursReminder } from '@/components/hours/HoursReminder';
import { CardRow } from '@/components/layout/CardRow';
import { Screen } from '@/components/layout/Screen';
import { SectionTitle } from '@/components/layout/SectionTitle';
import type { IconName } from '@/components/ui/icon';

type Entry = [href: Href, icon: IconName, title: string, subtitle: string];

const MENU: Record<string, Entry[]> = {
  'Day to day': [
    ['/manage/overview', 'insights', 'Overview', 'Points earned, spent and owed'],
    ['/manage/claims', 'fact-check', 'Claims', 'Receipts that need a decision'],
    ['/manage/members', 'group', 'Members', 'Balances, history and roles'],
    ['/manage/checks', 'receipt-long', 'Checks', 'Find a check and who claimed it'],
    ['/manage/events', 'calendar-month', 'Events', 'Bands, tastings and more'],
  ],
  'Set-up': [
    ['/manage/ladder', 'redeem', 'Reward ladder', 'The eight steps and their costs'],
    ['/manage/tiers', 'workspace-premium', 'Tiers and perks', 'Thresholds, multipliers and perks'],
    ['/manage/hours', 'schedule', 'Opening hours', 'The week, and closed dates'],
    ['/manage/register', 'point-of-sale', 'Register', 'Connection, imports and receipts'],
  ],
};

export default function ManageScreen() {
  return (
    <Screen title="Manage">
      <HoursReminder />
      {Object.entries(MENU).map(([section, entries]) => (
        <Fragment key={section}>
          <SectionTitle title={section} />
          {entries.map(([href, icon, title, subtitle]) => (
            <CardRow
              key={title}
              icon={icon}
              title={title}
              subtitle={subtitle}
              onPress={() => router.navigate(href)}
            />
          ))}
        </Fragment>
      ))}
    </Screen>
  );
}
