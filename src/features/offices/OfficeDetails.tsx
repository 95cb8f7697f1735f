import type { Office } from '@fairlead/domain/offices/office';
import type { ReactElement } from 'react';
import { Card, Divider } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { InteractiveMap } from '../../components/InteractiveMap';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { OfficeButtons } from './OfficeButtons';
import { createEmailSubject, formatOfficeAddress, formatOfficeLocality } from './officeText';

interface DetailRowProps {
  icon: IconName;
  label: string;
  value: string;
}

interface OfficeDetailsProps {
  office: Office;
  /** The shipment that the user came from, for the e-mail subject. */
  reference?: string;
}

function DetailRow({ icon, label, value }: DetailRowProps): ReactElement {
  return (
    <Row gap="md">
      <Icon name={icon} color="accent" />
      <Column fill>
        <Text variant="detail" color="muted">
          {label}
        </Text>
        <Text selectable weight="medium">
          {value}
        </Text>
      </Column>
    </Row>
  );
}

export function OfficeDetails({ office, reference }: OfficeDetailsProps): ReactElement {
  const { name, lat, lng } = office;
  return (
    <>
      <Card>
        <Column gap="md">
          <Column>
            <Text role="heading" aria-level={2} variant="title">
              {name}
            </Text>
            <Text color="muted">{formatOfficeLocality(office)}</Text>
          </Column>
          <OfficeButtons office={office} reference={reference} />
          {reference !== undefined && (
            <Text variant="detail" color="muted">
              E-mail subject: {createEmailSubject(reference)}
            </Text>
          )}
        </Column>
      </Card>
      <Card>
        <Column gap="md">
          <DetailRow icon="location-outline" label="Address" value={formatOfficeAddress(office)} />
          <Divider />
          <DetailRow icon="time-outline" label="Hours, local time" value={office.hours} />
          <Divider />
          <DetailRow icon="call-outline" label="Phone" value={office.phone} />
          <Divider />
          <DetailRow icon="mail-outline" label="E-mail" value={office.email} />
        </Column>
      </Card>
      <InteractiveMap
        key={office.id}
        label={`Map of ${name}`}
        markers={[{ lat, lng, title: name }]}
      />
    </>
  );
}
