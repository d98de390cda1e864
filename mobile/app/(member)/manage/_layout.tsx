import { RoleStack } from '@/components/layout/RoleStack';

export default function ManageLayout() {
  return <RoleStack needs="manager" />;
}
