import type { ReferenceType } from '@fairlead/domain/shipments/shipment';

/** Parameters can come from a link, so they are strings and a screen must not trust them. */
export type ScreenParams = {
  Dashboard: undefined;
  Trace: undefined;
  TraceDetail: { reference: string; refType: ReferenceType; shipmentId?: string };
  FreeTime: { shipmentId: string; containerNumber: string };
  Schedule: undefined;
  ScheduleResults: { from: string; to: string; mode?: string; start?: string; weeks?: string };
  Quotation: { from?: string; to?: string; readyDate?: string } | undefined;
  News: undefined;
  Article: { articleId: string };
  Services: undefined;
  RouteDetail: { routeId: string };
  Tariffs: undefined;
  TariffList: { kind: string; country?: string };
  ExchangeRate: undefined;
  Offices: undefined;
  OfficeDetail: { officeId: string; reference?: string };
  Settings: undefined;
};

export type ScreenName = keyof ScreenParams;

export interface ScreenProps<Name extends ScreenName> {
  route: { params: ScreenParams[Name] };
}
