import { RoleStack } from '@/components/layout/RoleStack';

export default function StaffLayout() {
  return <RoleStack needs="staff" />;
}
