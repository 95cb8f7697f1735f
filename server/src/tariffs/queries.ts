import { containerTypeSchema } from '@fairlead/domain/common/containerType';
import type { WorkingCalendar } from '@fairlead/domain/freeTime/dayCounting';
import type { ClockRules, Tariff, Tier } from '@fairlead/domain/tariffs/tariff';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { locations } from '../locations/tables';
import { holidays, tariffs, tariffTiers, workingCalendars } from './tables';

type TariffRow = typeof tariffs.$inferSelect & { portName: string | null; laterTiers: Tier[] };

function toClockRules(row: TariffRow): ClockRules | undefined {
  const { clock, freeDays, dayCounting, amount, laterTiers } = row;
  if (clock === null || freeDays === null || dayCounting === null) return undefined;
  const tiers = [{ fromDay: freeDays + 1, amount }, ...laterTiers].map((tier, index) => {
    const nextTier = laterTiers[index];
    return { ...tier, toDay: nextTier && nextTier.fromDay - 1 };
  });
  return { kind: clock, freeDays, dayCounting, tiers };
}

function toTariff(row: TariffRow): Tariff {
  return {
    id: String(row.id),
    kind: row.kind,
    country: row.country,
    trade: row.trade?.trim(),
    name: row.name.trim(),
    code: row.code?.trim(),
    direction: row.direction ?? undefined,
    port: row.port ?? undefined,
    portName: row.portName ?? undefined,
    containerType: row.containerType ?? undefined,
    amount: row.amount,
    currency: row.currency,
    unit: row.unit,
    validFrom: row.validFrom,
    validTo: row.validTo ?? undefined,
    clock: toClockRules(row),
  };
}

/** Expired ones included. Within one charge, the general row comes before its exceptions. */
export async function listTariffs(db: Queryable): Promise<Tariff[]> {
  const rows = await db
    .select({
      ...getTableColumns(tariffs),
      portName: locations.name,
      laterTiers: sql<Tier[]>`array(
        select json_build_object('fromDay', ${tariffTiers.fromDay}, 'amount', ${tariffTiers.amount})
        from ${tariffTiers} where ${tariffTiers.tariffId} = ${tariffs.id}
        order by ${tariffTiers.fromDay})`,
    })
    .from(tariffs)
    .leftJoin(locations, eq(locations.code, tariffs.port))
    .orderBy(
      sql`${tariffs.direction} desc nulls last`,
      tariffs.name,
      sql`${tariffs.trade} nulls first`,
      sql`${tariffs.port} nulls first`,
      sql`array_position(${sql.param(containerTypeSchema.options)}, ${tariffs.containerType}) nulls first`,
      tariffs.validFrom,
    );
  return rows.map(toTariff);
}

/** By country. */
export async function listWorkingCalendars(db: Queryable): Promise<Map<string, WorkingCalendar>> {
  const rows = await db
    .select({
      ...getTableColumns(workingCalendars),
      holidays: sql<string[]>`array_remove(
        array_agg(to_char(${holidays.date}, 'YYYY-MM-DD') order by ${holidays.date}), null)`,
    })
    .from(workingCalendars)
    .leftJoin(holidays, eq(holidays.country, workingCalendars.country))
    .groupBy(workingCalendars.country);
  return new Map(rows.map(({ country, ...calendar }) => [country, calendar]));
}
