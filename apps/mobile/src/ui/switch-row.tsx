import { Switch } from 'react-native-paper';
import type { IconName } from './icons';
import { ListRow } from './rows';

type Props = { icon: IconName; title: string; detail?: string; on: boolean; onChange: (on: boolean) => void };

export function SwitchRow({ icon, title, detail, on, onChange }: Props) {
  return (
    <ListRow
      icon={icon}
      title={title}
      detail={detail}
      trailing={<Switch aria-label={title} hitSlop={14} value={on} onValueChange={onChange} />}
    />
  );
}
