import {
  type ImportNotice,
  MAX_IMPORT_BYTE_COUNT,
  type RowError,
} from '@/domain/backup/importResult';
import { MAX_AMOUNT_MINOR } from '@/domain/limits';
import type { CurrencyCode } from '@/domain/money/currency';
import { formatError } from '@/i18n/formatError';
import type { Localizer } from '@/i18n/localizer';

import type { ApplyErrorCode } from './applyImport';
import { MAX_ARCHIVE_BYTE_COUNT, MAX_ARCHIVE_ENTRY_COUNT } from './archive/archiveFormat';
import type { ReadErrorCode } from './readImport';

export function formatArchiveLimits({ formatFileSize, formatCount }: Localizer): {
  size: string;
  fileLimit: string;
} {
  return {
    size: formatFileSize(MAX_ARCHIVE_BYTE_COUNT),
    fileLimit: formatCount(MAX_ARCHIVE_ENTRY_COUNT),
  };
}

export function describeReadError(
  localizer: Localizer,
  errorCode: ReadErrorCode,
  currency: CurrencyCode,
): { title: string; message: string } {
  const { t, formatFileSize } = localizer;
  const tooLargeTitle = t('backup.fileError.titles.tooLarge');
  const backupSize = formatFileSize(MAX_IMPORT_BYTE_COUNT);
  switch (errorCode) {
    case 'fileTooLarge':
      return {
        title: tooLargeTitle,
        message: t('backup.fileError.fileTooLarge', { size: backupSize }),
      };
    case 'archiveTooLarge': {
      const limits = { ...formatArchiveLimits(localizer), backupSize };
      return { title: tooLargeTitle, message: t('backup.fileError.archiveTooLarge', limits) };
    }
    case 'wishLimit':
    case 'depositLimit':
      return { title: tooLargeTitle, message: formatError(localizer, errorCode, currency) };
    case 'newerVersion':
    case 'readFailed':
      return {
        title: t(`backup.fileError.titles.${errorCode}`),
        message: t(`backup.fileError.${errorCode}`),
      };
    default:
      return {
        title: t('backup.fileError.titles.invalid'),
        message: t(`backup.fileError.${errorCode}`),
      };
  }
}

export function formatApplyError(
  localizer: Localizer,
  errorCode: ApplyErrorCode,
  currency: CurrencyCode,
): string {
  switch (errorCode) {
    case 'photosFailed':
    case 'backupFailed':
    case 'saveFailed':
    case 'dataChanged':
      return localizer.t(`backup.import.errors.${errorCode}`);
    default:
      return formatError(localizer, errorCode, currency);
  }
}

/** The amount limit is shown in currency. */
export function describeRowError(
  { t, formatMoney }: Localizer,
  { collection, rowNumber, errorCode, value = '', fieldName = '', maxLength = 0 }: RowError,
  currency: CurrencyCode,
): { title: string; subtitle: string } {
  const limit = formatMoney(MAX_AMOUNT_MINOR, currency);
  return {
    title: t(`backup.rowError.position.${collection ?? 'row'}`, { rowNumber }),
    subtitle: t(`backup.rowError.${errorCode}`, { value, fieldName, maxLength, limit }),
  };
}

export function formatNotice(
  { t, formatMoney, formatDate }: Localizer,
  notice: ImportNotice,
  now: Date,
): string {
  switch (notice.noticeCode) {
    case 'defaultCurrency':
      return t('backup.notice.defaultCurrency', notice);
    case 'ambiguousCurrency':
      return t('backup.notice.ambiguousCurrency', notice);
    case 'ambiguousAmount': {
      const amount = formatMoney(notice.amountMinor, notice.currency);
      return t('backup.notice.ambiguousAmount', { text: notice.text, amount });
    }
    case 'ambiguousDate': {
      const date = formatDate(new Date(notice.date), now);
      return t('backup.notice.ambiguousDate', { text: notice.text, date });
    }
    case 'titlesShortened':
      return t('backup.notice.titlesShortened', notice);
    case 'totalRowSkipped':
      return t('backup.notice.totalRowSkipped', notice);
    case 'columnsIgnored': {
      const names = notice.columnNames.join(t('common.listSeparator'));
      return t('backup.notice.columnsIgnored', { count: notice.columnNames.length, names });
    }
    case 'categoryMissing':
      return t('backup.notice.categoryMissing', notice);
    case 'settingsIgnored':
      return t('backup.notice.settingsIgnored');
  }
}
