import { isInCanada } from '@nordet/core/geo/canada';
import { getDistanceKm, type Coordinates } from '@nordet/core/geo/coordinates';
import { formatNumber } from '@nordet/core/locale/numberFormat';
import { getCommunityName, getPlaceCommunity } from '@nordet/core/places/placeCommunity';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale, useTranslator } from '../../state/settings/preferences';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ErrorText } from '../components/ErrorText';
import { Notice } from '../components/Notice';
import { useAnnouncement } from '../components/useAnnouncement';
import { PlaceNameField, usePlaceNameInput } from '../places/PlaceNameField';
import { usePlaceSubmission } from './usePlaceSubmission';

function PinCommunity({ point }: { point: Coordinates }): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const community = getPlaceCommunity(point);
  const title = t('places.forecastFor', { community: getCommunityName(community, locale) });
  useAnnouncement(title);
  return (
    <Notice
      icon="partly-sunny"
      title={title}
      message={t('search.pin.communityDistance', {
        province: t(`common.provinces.${community.province}`),
        distance: formatNumber(Math.max(1, getDistanceKm(point, community)), locale),
      })}
    />
  );
}

export function PinForm({ point }: { point: Coordinates }): ReactNode {
  const t = useTranslator();
  const nameInput = usePlaceNameInput('');
  const { errorMessage, submitPlace } = usePlaceSubmission(point);
  const isCovered = isInCanada(point);
  useAnnouncement(isCovered ? null : t('search.pin.outsideCanada'));

  function handleSubmit(): void {
    const name = nameInput.validateName();
    if (name !== null && isCovered) {
      void submitPlace({ name, lat: point.lat, lon: point.lon, communityCode: null });
    }
  }

  return (
    <>
      {isCovered ? (
        <PinCommunity point={point} />
      ) : (
        <Notice
          icon="alert-circle"
          tone="danger"
          title={t('search.pin.outsideCanada')}
          message={t('common.canadaOnly')}
        />
      )}

      <PlaceNameField input={nameInput} onSubmit={handleSubmit} />
      <ErrorText message={errorMessage} />
      <Button label={t('search.pin.save')} isDisabled={!isCovered} onPress={handleSubmit} />
      <AppText variant="caption" style={styles.footnote}>
        {t('search.pin.syncNote')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ footnote: { textAlign: 'center' } });
