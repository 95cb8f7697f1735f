import { computeCheckDigit } from '@fairlead/domain/shipments/reference';

export interface DemoShipment {
  /** Printed by `npm run dev`. */
  description: string;
  booking: string;
  billOfLading?: string;
  containers: string[];
  isoType: string;
  origin: string;
  /** Each leg is on the first sailing of its service that connects with the previous leg. */
  seaLegs: { service: string; to: string }[];
  /** Reached from the last port by a link of inlandLinks.csv. */
  inlandDestination?: string;
  /** The first leg is on the first sailing from this day on. Today is day 0. */
  readyDay: number;
  /** Days from arrival to pick-up, by container index. Omitted for a container that stays. */
  pickUpDays?: number[];
  /** The feed confirms no movement from this day on, which leaves estimates overdue. */
  feedGapDay?: number;
  /** Runs through its whole journey in minutes, then starts again. */
  isTimeLapse?: boolean;
}

function createContainerNumbers(firstSerialNumber: number, count: number): string[] {
  return Array.from({ length: count }, (_, index) => {
    const prefix = `DEMU${firstSerialNumber + index * 37}`;
    return `${prefix}${computeCheckDigit(prefix)}`;
  });
}

export const DEMO_SHIPMENTS = {
  timeLapse: {
    description: 'Time-lapse: moves every 30 seconds, from Gothenburg to Duisburg',
    booking: '48125000',
    billOfLading: 'DEMOGOT2612500',
    containers: createContainerNumbers(125_000, 1),
    isoType: '22G1',
    origin: 'SEGOT',
    seaLegs: [{ service: 'EU1', to: 'NLRTM' }],
    inlandDestination: 'DEDUI',
    readyDay: 0,
    pickUpDays: [1],
    isTimeLapse: true,
  },
  delayedInTransit: {
    description: 'In transit and falling behind: three containers, a hub and a rail leg',
    booking: '48117702',
    billOfLading: 'DEMOSHA2611480',
    containers: createContainerNumbers(204_871, 3),
    isoType: '45G1',
    origin: 'CNSHA',
    seaLegs: [
      { service: 'IA1', to: 'SGSIN' },
      { service: 'NE1', to: 'DEHAM' },
    ],
    inlandDestination: 'DEMUC',
    readyDay: -18,
  },
  arrivingTomorrow: {
    description: 'Arrives at Felixstowe tomorrow: free time is a forecast',
    booking: '48115628',
    billOfLading: 'DEMONGB2605628',
    containers: createContainerNumbers(265_430, 2),
    isoType: '45G1',
    origin: 'CNNGB',
    seaLegs: [{ service: 'NE2', to: 'GBFXT' }],
    readyDay: -27,
  },
  nearLastFreeDay: {
    description: 'Discharged at Rotterdam: the last free day is tomorrow',
    booking: '48120937',
    billOfLading: 'DEMOSSZ2610937',
    containers: createContainerNumbers(310_552, 1),
    isoType: '45G1',
    origin: 'BRSSZ',
    seaLegs: [{ service: 'LA1', to: 'NLRTM' }],
    readyDay: -23,
  },
  reeferGatedIn: {
    description: 'Gate in: a reefer from Valencia to New York',
    booking: '48119254',
    containers: createContainerNumbers(590_318, 1),
    isoType: '45R1',
    origin: 'ESVLC',
    seaLegs: [
      { service: 'EU2', to: 'ESALG' },
      { service: 'AT3', to: 'USNYC' },
    ],
    readyDay: 0,
  },
  bookedWithoutContainer: {
    description: 'Booked, with no container yet',
    booking: '48123368',
    containers: [],
    isoType: '42G1',
    origin: 'DEBRV',
    seaLegs: [{ service: 'AT4', to: 'USHOU' }],
    readyDay: 10,
  },
  loaded: {
    description: 'Loaded at Yantian, sailing tomorrow',
    booking: '48121846',
    billOfLading: 'DEMOYTN2611846',
    containers: createContainerNumbers(178_204, 2),
    isoType: '22G1',
    origin: 'CNYTN',
    seaLegs: [{ service: 'ME1', to: 'AEJEA' }],
    readyDay: -1,
  },
  atHub: {
    description: 'Waiting for transshipment at Colombo',
    booking: '48118519',
    billOfLading: 'DEMOCGP2608519',
    containers: createContainerNumbers(442_960, 1),
    isoType: '45G1',
    origin: 'BDCGP',
    seaLegs: [
      { service: 'IA3', to: 'LKCMB' },
      { service: 'NE3', to: 'FRLEH' },
    ],
    readyDay: -12,
  },
  onRail: {
    description: 'On the train from Los Angeles to Chicago',
    booking: '48116075',
    billOfLading: 'DEMONGB2606075',
    containers: createContainerNumbers(463_115, 2),
    isoType: '42G1',
    origin: 'CNNGB',
    seaLegs: [{ service: 'TP1', to: 'USLAX' }],
    inlandDestination: 'USCHI',
    readyDay: -23,
  },
  overdue: {
    description: 'Overdue: its train should have reached Toronto',
    booking: '48116931',
    billOfLading: 'DEMOHAM2606931',
    containers: createContainerNumbers(151_789, 1),
    isoType: '22G1',
    origin: 'DEHAM',
    seaLegs: [{ service: 'AT2', to: 'CAMTR' }],
    inlandDestination: 'CATOR',
    readyDay: -22,
    feedGapDay: -3,
  },
  inDemurrage: {
    description: 'In demurrage at Los Angeles',
    booking: '48113490',
    billOfLading: 'DEMOHPH2603490',
    containers: createContainerNumbers(477_026, 1),
    isoType: '45G1',
    origin: 'VNHPH',
    seaLegs: [{ service: 'TP3', to: 'USLAX' }],
    readyDay: -35,
  },
  partlyDelivered: {
    description: 'Two of three containers delivered at Antwerp',
    booking: '48114783',
    billOfLading: 'DEMONSA2604783',
    containers: createContainerNumbers(136_447, 3),
    isoType: '22G1',
    origin: 'INNSA',
    seaLegs: [{ service: 'ME2', to: 'BEANR' }],
    readyDay: -33,
    pickUpDays: [1, 2],
  },
  delivered: {
    description: 'Delivered at New York, and the empty is back',
    booking: '48112156',
    billOfLading: 'DEMORTM2602156',
    containers: createContainerNumbers(428_693, 1),
    isoType: '42G1',
    origin: 'NLRTM',
    seaLegs: [{ service: 'AT1', to: 'USNYC' }],
    readyDay: -26,
    pickUpDays: [2],
  },
  twoHundredContainers: {
    description: 'A booking of 200 containers from Qingdao to Valencia',
    booking: '48120200',
    billOfLading: 'DEMOTAO2610200',
    containers: createContainerNumbers(700_100, 200),
    isoType: '45G1',
    origin: 'CNTAO',
    seaLegs: [{ service: 'MD1', to: 'ESVLC' }],
    readyDay: -21,
  },
} satisfies Record<string, DemoShipment>;
