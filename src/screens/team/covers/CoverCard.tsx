import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { showToast } from '../../../components/feedback/toast';
import { Card } from '../../../components/layout/Card';
import { DateTile } from '../../../components/lists/DateTile';
import { ListRow } from '../../../components/lists/ListRow';
import { Caption } from '../../../components/text/Caption';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFormats } from '../../../hooks/useFormats';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { useToday } from '../../../hooks/useToday';
import {
  useTakeCoverRequestMutation,
  type CoverRequestSchema,
} from '../../../redux/api/generated-api';
import { useTheme } from '../../../themes/ThemeProvider';
import { useWindowSize } from '../../../themes/useWindowSize';
import { countDaysBetween } from '../../../utils/dates';
import { joinDetails } from '../../../utils/details';
import { WEEK_DAY_COUNT } from '../shifts/shift-weeks';
import { useShiftText } from '../shifts/useShiftText';

export function CoverCard({
  coverRequest,
}: {
  coverRequest: CoverRequestSchema;
}) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isNarrow } = useWindowSize();
  const today = useToday();
  const isReadOnly = useIsReadOnly();
  const { formatDate, formatTimeRange, getLocalDate } = useFormats();
  const { formatShiftPeriod } = useShiftText();
  const [takeCoverRequest] = useTakeCoverRequestMutation();
  const { id, shift, callerConflict } = coverRequest;
  const date = getLocalDate(shift.start);
  const isWithinWeek = countDaysBetween(today, date) < WEEK_DAY_COUNT;
  const ownerText = shift.staffName
    ? t('team.covers.owner', { name: shift.staffName })
    : t('team.shifts.unassigned');

  const [handleTake, isTaking] = useAsyncAction(async () => {
    await takeCoverRequest({ id }).unwrap();
    showToast(t('team.covers.taken'));
  });

  const takeButton = (
    <Button
      isCompact
      label={t('team.covers.take')}
      accessibilityLabel={t('team.covers.takeShift', {
        period: formatShiftPeriod(shift),
      })}
      isBusy={isTaking}
      isDisabled={isReadOnly || callerConflict !== null}
      onPress={handleTake}
      style={tw`min-w-18`}
    />
  );

  return (
    <Card style={tw.style('gap-0 pt-1', !isNarrow && 'pb-1')}>
      <ListRow
        leading={<DateTile date={date} caption="weekday" />}
        title={formatTimeRange(shift.start, shift.end)}
        subtitle={
          <>
            <Caption>
              {isWithinWeek
                ? ownerText
                : joinDetails(formatDate(date, 'short'), ownerText)}
            </Caption>
            {callerConflict && (
              <Caption color="warningText">
                {t(`team.conflicts.${callerConflict}`)}
              </Caption>
            )}
          </>
        }
        action={!isNarrow && takeButton}
      />
      {isNarrow && takeButton}
    </Card>
  );
}
