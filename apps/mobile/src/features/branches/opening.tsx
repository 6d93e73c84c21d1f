import type { Branch } from '@ferreteria/contract';
import { localTime, minuteMs, openingStatus } from '@ferreteria/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreInfo } from '@/api/store-info';
import { Column, layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

const dayNames = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;
const mondayFirst = [1, 2, 3, 4, 5, 6, 0] as const;

function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), minuteMs);
    return () => clearInterval(timer);
  }, []);
  return now;
}

export function OpenNow({ branch }: { branch: Branch }) {
  const { t } = useTranslation();
  const timeZone = useStoreInfo()?.timeZone;
  const now = useNow();
  if (!timeZone) return null;
  const status = openingStatus(branch.hours, now, timeZone);
  const detail = () => {
    if (status.open) return t('branches.closesAt', { time: status.closesAt });
    if (!status.next) return '';
    const { inDays, day, at: time } = status.next;
    if (inDays < 2) return t(inDays === 0 ? 'branches.opensToday' : 'branches.opensTomorrow', { time });
    return t('branches.opensOn', { time, day: t(`branches.days.${dayNames[day] ?? 'mon'}`) });
  };
  return (
    <Text variant="bodySmall" tone="muted">
      <Text variant="labelMedium" tone={status.open ? 'success' : 'error'}>
        {t(status.open ? 'branches.open' : 'branches.closed')}
      </Text>
      {detail() && ` · ${detail()}`}
    </Text>
  );
}

export function WeekHours({ branch }: { branch: Branch }) {
  const { t } = useTranslation();
  const timeZone = useStoreInfo()?.timeZone;
  const today = timeZone && localTime(Date.now(), timeZone).weekday;
  return (
    <Column gap="xs">
      {mondayFirst.map((day) => {
        const spans = branch.hours
          .filter((span) => span.day === day)
          .map(({ open, close }) => `${open} – ${close}`);
        const look = day === today ? ({ variant: 'labelLarge' } as const) : ({ tone: 'muted' } as const);
        return (
          <Row key={day}>
            <Text {...look} style={[layout.fill, { textTransform: 'capitalize' }]}>
              {t(`branches.days.${dayNames[day]}`)}
            </Text>
            <Text {...look}>{spans.join('\n') || t('branches.closed')}</Text>
          </Row>
        );
      })}
    </Column>
  );
}
