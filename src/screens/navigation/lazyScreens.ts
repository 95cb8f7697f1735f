// One chunk for the PWA. With a chunk per screen, Metro would move all the code that two screens
// share into the first load.
export { default as Article } from '../ArticleScreen';
export { default as ExchangeRate } from '../ExchangeRateScreen';
export { default as FreeTime } from '../FreeTimeScreen';
export { default as News } from '../NewsScreen';
export { default as OfficeDetail } from '../OfficeDetailScreen';
export { default as Offices } from '../OfficesScreen';
export { default as Quotation } from '../QuotationScreen';
export { default as RouteDetail } from '../RouteDetailScreen';
export { default as ScheduleResults } from '../ScheduleResultsScreen';
export { default as Schedule } from '../ScheduleScreen';
export { default as Services } from '../ServicesScreen';
export { default as Settings } from '../SettingsScreen';
export { default as TariffList } from '../TariffListScreen';
export { default as Tariffs } from '../TariffsScreen';
export { default as TraceDetail } from '../TraceDetailScreen';
export { default as Trace } from '../TraceScreen';
