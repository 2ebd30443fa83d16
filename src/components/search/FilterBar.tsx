import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  documentStatusSchema,
  purposeSchema,
} from '../../domain/records/document';
import type { Criteria } from '../../domain/search/criteria';
import { makeStyles } from '../../theme';
import { Pill, PillRow } from '../ui';
import { DateFilterSheet } from './DateFilterSheet';
import { FilterPill } from './FilterPill';
import { FolderFilterSheet } from './FolderFilterSheet';
import { PickerPill } from './PickerPill';
import { useFilterNames } from './useFilterNames';

interface Props {
  filters: Criteria;
  onChange(filters: Criteria): void;
}

export function FilterBar({ filters, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const names = useFilterNames().namesOf(filters);
  const [sheet, setSheet] = useState<'dates' | 'folder'>();
  const close = () => setSheet(undefined);
  const change = (changed: Criteria) => onChange({ ...filters, ...changed });
  return (
    <>
      <PillRow
        scroll
        role="group"
        aria-label={t('search.filters')}
        style={styles.pills}
      >
        <PickerPill
          name={t('search.filter.purpose')}
          any={t('search.filter.anyPurpose')}
          value={filters.purpose}
          options={purposeSchema.options.map(value => ({
            value,
            label: t(`common.purpose.${value}`),
          }))}
          onChange={purpose => change({ purpose })}
        />
        <FilterPill
          name={t('search.filter.dates')}
          chosen={names.dates}
          onPress={() => setSheet('dates')}
        />
        <FilterPill
          name={t('search.filter.folder')}
          chosen={names.folderId}
          onPress={() => setSheet('folder')}
        />
        <PickerPill
          name={t('search.filter.status')}
          any={t('search.filter.anyStatus')}
          value={filters.status}
          options={documentStatusSchema.options.map(value => ({
            value,
            label: t(`documents.status.${value}`),
          }))}
          onChange={status => change({ status })}
        />
        <Pill
          label={t('common.overdue')}
          selected={!!filters.overdue}
          onPress={() =>
            change({ overdue: filters.overdue ? undefined : true })
          }
        />
      </PillRow>
      {sheet === 'dates' && (
        <DateFilterSheet
          value={filters.dates}
          onChange={dates => change({ dates })}
          onClose={close}
        />
      )}
      {sheet === 'folder' && (
        <FolderFilterSheet
          value={filters.folderId}
          onChange={folderId => change({ folderId })}
          onClose={close}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  pills: {
    paddingHorizontal: space.md,
    paddingTop: space.gap,
    paddingBottom: space.sm,
  },
}));
