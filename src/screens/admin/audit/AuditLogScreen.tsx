import { Screen } from '../../../components/Screen';

export function AuditLogScreen() {
  return <Screen title="AuditLogScreen">{null}</Screen>;
}
