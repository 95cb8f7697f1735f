import type { OffsetTime } from '@fairlead/domain/common/primitives';
import type { CutOffs, Routing } from '@fairlead/domain/schedules/routing';
import { findFirstVesselLeg } from '@fairlead/domain/schedules/routingRules';
import type { CalendarEvent } from '../../utils/calendarFile';
import { describeConveyance, describeLegPlaces } from './legText';

interface CutOff {
  kind: keyof CutOffs;
  label: string;
  time: OffsetTime;
}

/** Earliest first. Gate-in and VGM are one entry when they fall together. */
export function listCutOffs({ cutOffs: { documentation, vgm, gateIn } }: Routing): CutOff[] {
  const cutOffs: CutOff[] = [];
  if (documentation) {
    cutOffs.push({ kind: 'documentation', label: 'Documents cut-off', time: documentation });
  }
  if (vgm && vgm !== gateIn) cutOffs.push({ kind: 'vgm', label: 'VGM cut-off', time: vgm });
  if (gateIn) {
    const label = vgm === gateIn ? 'Gate-in and VGM cut-off' : 'Gate-in cut-off';
    cutOffs.push({ kind: 'gateIn', label, time: gateIn });
  }
  return cutOffs.sort((a, b) => Date.parse(a.time) - Date.parse(b.time));
}

export function createCutOffEvents(routing: Routing): CalendarEvent[] {
  const leg = findFirstVesselLeg(routing);
  if (!leg) return [];
  return listCutOffs(routing).map(({ kind, label, time }) => ({
    // The voyage number outlasts a delay, so adding a delayed sailing again moves its entries.
    id: [kind, leg.from, leg.vessel, leg.voyage ?? leg.depart].join('/'),
    title: `${label}: ${describeConveyance(leg)}`,
    start: time,
    location: leg.fromName,
    description: routing.legs.map(describeLegPlaces).join(', '),
  }));
}
