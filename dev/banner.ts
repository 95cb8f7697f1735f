import { networkInterfaces } from 'node:os';
import { DEMO_SHIPMENTS, type DemoShipment } from './demo/shipments';
import { FIXTURE_SHIPMENT } from './fakeApi/fixtureRouter';
import { TEST_LOGIN } from './portal/pages';

const LABEL_WIDTH = 16;

export interface DevPorts {
  app: number;
  api: number;
  portal: number;
}

function formatRow(label: string, text: string): string {
  return `  ${label.padEnd(LABEL_WIDTH)}${text}`;
}

function formatShipmentRow({ booking, billOfLading = '', description }: DemoShipment): string {
  return formatRow(booking, `${billOfLading.padEnd(LABEL_WIDTH)}${description}`);
}

function getNetworkAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

function formatAddressRows(ports: DevPorts): string[] {
  return [
    '\nFairlead is running. Press Ctrl-C to stop it.\n',
    formatRow('App', `http://localhost:${ports.app}`),
    ...getNetworkAddresses().map((host) =>
      formatRow('From a phone', `http://${host}:${ports.app}`),
    ),
    formatRow('API', `http://localhost:${ports.api}/api`),
    formatRow('Portal', `http://localhost:${ports.portal}`),
    formatRow('Portal login', `${TEST_LOGIN.email} with password ${TEST_LOGIN.password}`),
  ];
}

export function formatDemoBanner(ports: DevPorts, feedSecret: string): string {
  return [
    ...formatAddressRows(ports),
    formatRow('FEED_SECRET', feedSecret),
    '\nTrace a shipment by its booking or B/L number:\n',
    ...Object.values(DEMO_SHIPMENTS).map(formatShipmentRow),
    `\nOr trace a container, such as ${DEMO_SHIPMENTS.delayedInTransit.containers[0]}.\n`,
  ].join('\n');
}

export function formatFakeApiBanner(ports: DevPorts, fakeName: string): string {
  return [
    ...formatAddressRows(ports),
    `\nThe API is the "${fakeName}" fake. Its one shipment is ${FIXTURE_SHIPMENT.reference}.\n`,
  ].join('\n');
}
