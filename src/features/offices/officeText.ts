import type { Office } from '@fairlead/domain/offices/office';
import { isValidReference } from '@fairlead/domain/shipments/reference';
import { formatCount } from '../../utils/numberFormat';

export function formatDistance(distanceKm: number): string {
  return distanceKm < 1 ? 'Under 1 km' : formatCount(Math.round(distanceKm), 'km', 'km');
}

export function formatOfficeAddress({ address, countryName }: Office): string {
  return `${address}\n${countryName}`;
}

export function formatOfficeSummary(office: Office): string {
  const { name, phone, email, hours } = office;
  return [name, formatOfficeAddress(office), phone, email, hours].join('\n');
}

/** `reference` can come from a link, so text that is not a reference is left out. */
export function createEmailSubject(reference?: string): string {
  const isReference = reference !== undefined && isValidReference(reference, 'BL');
  return isReference ? `Enquiry about shipment ${reference}` : 'Customer enquiry';
}
