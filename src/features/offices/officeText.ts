import { matchesSearchQuery } from '@fairlead/domain/common/searchText';
import type { Office } from '@fairlead/domain/offices/office';
import { isValidReference } from '@fairlead/domain/shipments/reference';
import { formatCount } from '../../utils/numberFormat';

export function formatDistance(distanceKm: number): string {
  return distanceKm < 1 ? 'Under 1 km' : formatCount(Math.round(distanceKm), 'km', 'km');
}

/** Goes below the office's name, so it omits a city that the name already contains. */
export function formatOfficeLocality({ name, city, countryName }: Office): string {
  return matchesSearchQuery(city, [name]) ? countryName : `${city}, ${countryName}`;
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
