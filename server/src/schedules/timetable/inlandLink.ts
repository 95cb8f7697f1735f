import { DAY_MS, HOUR_MS } from '@fairlead/domain/common/calendar';
import type { Leg } from '@fairlead/domain/schedules/routing';
import { convertWallClockToEpochMs, formatZonedTime } from '../../time/zonedTime';
import type { InlandLinkRow } from '../tables';
import type { Stop } from './timetable';

const ISO_SUNDAY = 7;

/** One departure of an inland link. */
export interface InlandTrip {
  departureMs: number;
  arrivalMs: number;
  leg: Leg;
}

/** A weekly pattern has no last trip, so trips are computed when a search first needs them. */
export class InlandLink {
  /** Keyed by the local date at `from`, in days since 1970. Null on a day without a departure. */
  private readonly tripsByDay = new Map<number, InlandTrip | null>();
  private readonly durationMs: number;

  constructor(
    private readonly row: InlandLinkRow,
    readonly from: Stop,
    readonly to: Stop,
  ) {
    this.durationMs = row.durationHours * HOUR_MS;
  }

  findLatestTrip(maxArrivalMs: number): InlandTrip {
    // A local date is at most one day from the UTC date.
    for (let day = Math.floor((maxArrivalMs - this.durationMs) / DAY_MS) + 1; ; day--) {
      const trip = this.getTrip(day);
      if (trip && trip.arrivalMs <= maxArrivalMs) return trip;
    }
  }

  findEarliestTrip(minDepartureMs: number): InlandTrip {
    for (let day = Math.floor(minDepartureMs / DAY_MS) - 1; ; day++) {
      const trip = this.getTrip(day);
      if (trip && trip.departureMs >= minDepartureMs) return trip;
    }
  }

  private getTrip(day: number): InlandTrip | null {
    let trip = this.tripsByDay.get(day);
    if (trip === undefined) {
      trip = this.createTrip(day);
      this.tripsByDay.set(day, trip);
    }
    return trip;
  }

  private createTrip(day: number): InlandTrip | null {
    const { row, from, to } = this;
    const isoWeekday = new Date(day * DAY_MS).getUTCDay() || ISO_SUNDAY;
    if (!row.weekdays.includes(isoWeekday)) return null;
    const timeOfDayMs = Date.parse(`1970-01-01T${row.departureTime}Z`);
    const departureMs = convertWallClockToEpochMs(day * DAY_MS + timeOfDayMs, from.timeZone);
    const arrivalMs = departureMs + this.durationMs;
    const leg = {
      from: from.code,
      fromName: from.name,
      to: to.code,
      toName: to.name,
      mode: row.mode,
      depart: formatZonedTime(departureMs, from.timeZone),
      arrive: formatZonedTime(arrivalMs, to.timeZone),
    };
    return { departureMs, arrivalMs, leg };
  }
}
