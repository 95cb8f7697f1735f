import { countryCodeSchema } from '@fairlead/domain/common/primitives';
import { tariffKindSchema } from '@fairlead/domain/tariffs/tariff';
import type { ReactElement } from 'react';
import { IconButton } from '../components/IconButton';
import { ChargeList } from '../features/tariffs/ChargeList';
import { formatShareText, TARIFF_KIND_TITLES } from '../features/tariffs/tariffText';
import { useTariffList } from '../features/tariffs/useTariffList';
import { useSharing } from '../store/useSharing';
import { useDateFormatter } from '../utils/dateFormat';
import { Screen } from './navigation/Screen';
import type { ScreenProps } from './navigation/screenParams';

export default function TariffListScreen({ route }: ScreenProps<'TariffList'>): ReactElement {
  const dateFormatter = useDateFormatter();
  const { shareText } = useSharing();
  const kind = tariffKindSchema.catch('SURCHARGE').parse(route.params.kind.toUpperCase());
  const list = useTariffList(kind, countryCodeSchema.safeParse(route.params.country).data);
  const { country, charges } = list;
  const title = TARIFF_KIND_TITLES[kind];

  const shareButton = country && charges.length > 0 && (
    <IconButton
      icon="share-outline"
      label="Share"
      onPress={() =>
        shareText(
          formatShareText(`${title}: ${country.name}`, charges, dateFormatter),
          `/tariffs/charges/${kind}?country=${country.code}`,
        )
      }
    />
  );

  return (
    <Screen title={title} actions={shareButton}>
      <ChargeList list={list} />
    </Screen>
  );
}
