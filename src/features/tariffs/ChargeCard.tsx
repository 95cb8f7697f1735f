import type { Charge, PriceList } from '@fairlead/domain/tariffs/chargeGroups';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { useFontScale } from '../../theme/useFontScale';
import { useDateFormatter } from '../../utils/dateFormat';
import {
  formatContainerType,
  formatPrice,
  formatScope,
  formatUnit,
  formatValidity,
} from './tariffText';
import { TierTable } from './TierTable';

/** At normal text size. The pill wraps to the next line when less would remain beside it. */
const MIN_TERMS_WIDTH = 140;

interface PriceSectionProps {
  priceList: PriceList;
  isAnnounced?: boolean;
}

function PriceSection({ priceList, isAnnounced }: PriceSectionProps): ReactElement {
  const [firstTariff] = priceList;
  const unit = formatUnit(firstTariff);
  const validity = formatValidity(firstTariff, useDateFormatter());
  const fontScale = useFontScale();
  const isUnitInRows = !firstTariff.clock && !formatContainerType(firstTariff, priceList);
  return (
    <>
      <Divider />
      <Row wrap>
        <Column style={[styles.terms, { flexBasis: MIN_TERMS_WIDTH * fontScale }]}>
          {!isUnitInRows && (
            <Text variant="detail" weight="medium">
              {unit}
            </Text>
          )}
          <Text variant="caption" color="muted">
            {validity}
          </Text>
        </Column>
        {isAnnounced && <Pill label="Announced" tone="info" />}
      </Row>
      {firstTariff.clock ? (
        <TierTable priceList={priceList} rules={firstTariff.clock} />
      ) : (
        <Column gap="xs">
          {priceList.map((tariff) => (
            <ValueRow
              key={tariff.id}
              label={formatContainerType(tariff, priceList) ?? unit}
              value={formatPrice(tariff)}
            />
          ))}
        </Column>
      )}
    </>
  );
}

export function ChargeCard({ charge }: { charge: Charge }): ReactElement {
  const scope = formatScope(charge);
  return (
    <Card>
      <Column>
        <Text role="heading" aria-level={2} variant="heading">
          {charge.name}
        </Text>
        {scope !== '' && (
          <Text variant="detail" color="muted">
            {scope}
          </Text>
        )}
      </Column>
      {charge.current.map((priceList) => (
        <PriceSection key={priceList[0].id} priceList={priceList} />
      ))}
      {charge.announced.map((priceList) => (
        <PriceSection key={priceList[0].id} priceList={priceList} isAnnounced />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ terms: { flexGrow: 1, flexShrink: 1 } });
