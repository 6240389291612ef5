import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';

import { useShowToast } from '@/components/toast/ToastProvider';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import type { Wish } from '@/domain/model';
import { getLinkHost } from '@/domain/wishes/link';
import { ReminderRow } from '@/features/reminders/components/ReminderRow';
import { useReminderStatus } from '@/features/reminders/hooks/useReminderStatus';
import { useServices } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';

/** The link, reminder and notes of a wish, each only when it is set. */
export function WishFacts({ wish }: { wish: Wish }): ReactElement {
  const { link, reminderAt, reminderRepeat, notes } = wish;
  const { t } = useLocalizer();
  const { system } = useServices();
  const showToast = useShowToast();
  const reminderStatus = useReminderStatus(wish);

  function openLink(url: string): void {
    system.openLink(url).catch(() => showToast({ message: t('wish.linkFailed'), isError: true }));
  }

  return (
    <>
      <ListGroup>
        {link !== null && (
          <ListRow
            role="link"
            icon={Link}
            title={getLinkHost(link)}
            trailing={<Icon icon={ArrowUpRight} size={18} color="textSecondary" />}
            onPress={() => openLink(link)}
          />
        )}
        {reminderAt !== null && reminderStatus && (
          <ReminderRow
            reminderAt={reminderAt}
            reminderRepeat={reminderRepeat}
            status={reminderStatus}
          />
        )}
      </ListGroup>
      {notes !== '' && (
        <>
          <SectionHeading title={t('editor.notes')} />
          <Card>
            <Text selectable>{notes}</Text>
          </Card>
        </>
      )}
    </>
  );
}
