CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
-- ISO 3166-1 alpha-2, and XK for Kosovo. A pattern would accept UK, which matches no location.
CREATE DOMAIN country_code AS text
	CONSTRAINT country_must_be_an_iso_3166_code_in_capitals CHECK (VALUE = ANY ('{
		AD,AE,AF,AG,AI,AL,AM,AO,AQ,AR,AS,AT,AU,AW,AX,AZ,BA,BB,BD,BE,BF,BG,BH,BI,BJ,BL,BM,BN,BO,BQ,
		BR,BS,BT,BV,BW,BY,BZ,CA,CC,CD,CF,CG,CH,CI,CK,CL,CM,CN,CO,CR,CU,CV,CW,CX,CY,CZ,DE,DJ,DK,DM,
		DO,DZ,EC,EE,EG,EH,ER,ES,ET,FI,FJ,FK,FM,FO,FR,GA,GB,GD,GE,GF,GG,GH,GI,GL,GM,GN,GP,GQ,GR,GS,
		GT,GU,GW,GY,HK,HM,HN,HR,HT,HU,ID,IE,IL,IM,IN,IO,IQ,IR,IS,IT,JE,JM,JO,JP,KE,KG,KH,KI,KM,KN,
		KP,KR,KW,KY,KZ,LA,LB,LC,LI,LK,LR,LS,LT,LU,LV,LY,MA,MC,MD,ME,MF,MG,MH,MK,ML,MM,MN,MO,MP,MQ,
		MR,MS,MT,MU,MV,MW,MX,MY,MZ,NA,NC,NE,NF,NG,NI,NL,NO,NP,NR,NU,NZ,OM,PA,PE,PF,PG,PH,PK,PL,PM,
		PN,PR,PS,PT,PW,PY,QA,RE,RO,RS,RU,RW,SA,SB,SC,SD,SE,SG,SH,SI,SJ,SK,SL,SM,SN,SO,SR,SS,ST,SV,
		SX,SY,SZ,TC,TD,TF,TG,TH,TJ,TK,TL,TM,TN,TO,TR,TT,TV,TW,TZ,UA,UG,UM,US,UY,UZ,VA,VC,VE,VG,VI,
		VN,VU,WF,WS,XK,YE,YT,ZA,ZM,ZW
	}'));
CREATE DOMAIN currency_code AS text
	CONSTRAINT currency_must_be_three_capital_letters CHECK (VALUE ~ '^[A-Z]{3}$');
CREATE DOMAIN cargo_direction AS text
	CONSTRAINT direction_must_be_export_or_import CHECK (VALUE IN ('EXPORT', 'IMPORT'));
--> statement-breakpoint
-- The scale check refuses 1.650 written for 1650. The currency lists follow ISO 4217.
CREATE FUNCTION has_currency_decimals(amount numeric, currency text) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN CASE
	WHEN currency = ANY ('{BHD,IQD,JOD,KWD,LYD,OMR,TND}') THEN scale(amount) <= 3
	WHEN currency = ANY ('{BIF,CLP,DJF,GNF,ISK,JPY,KMF,KRW,PYG,RWF,UGX,VND,VUV,XAF,XOF,XPF}')
		THEN scale(amount) <= 2 AND amount = trunc(amount)
	ELSE scale(amount) <= 2
END;
-- Names that differ only in case, spaces or dashes give the same key.
CREATE FUNCTION get_name_key(name text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN regexp_replace(lower(coalesce(name, '')), '[[:space:]–—-]', '', 'g');
--> statement-breakpoint
CREATE TABLE working_calendars (
	country country_code CONSTRAINT country_already_has_a_calendar PRIMARY KEY,
	weekend_days text[] NOT NULL DEFAULT '{SAT,SUN}',
	CONSTRAINT weekend_days_must_be_mon_to_sun CHECK (weekend_days <@ '{MON,TUE,WED,THU,FRI,SAT,SUN}' AND array_ndims(weekend_days) = 1),
	CONSTRAINT weekend_must_leave_a_working_day CHECK (cardinality(weekend_days) < 7)
);
COMMENT ON TABLE working_calendars IS 'The weekend of each country whose detention or demurrage counts working days.';
COMMENT ON COLUMN working_calendars.weekend_days IS 'Such as {SAT,SUN} or {FRI,SAT}.';
--> statement-breakpoint
CREATE TABLE holidays (
	country country_code NOT NULL,
	date date NOT NULL,
	name text,
	CONSTRAINT holiday_is_listed_twice PRIMARY KEY (country, date),
	CONSTRAINT country_must_have_a_working_calendar FOREIGN KEY (country) REFERENCES working_calendars,
	CONSTRAINT year_must_be_1990_to_2199 CHECK (date BETWEEN '1990-01-01' AND '2199-12-31')
);
COMMENT ON TABLE holidays IS 'Public holidays, which working-day tariffs do not count.';
--> statement-breakpoint
CREATE TABLE tariffs (
	id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
	kind text NOT NULL,
	country country_code NOT NULL,
	trade text,
	name text NOT NULL,
	code text,
	direction cargo_direction,
	port text,
	container_type text,
	amount numeric NOT NULL,
	currency currency_code NOT NULL,
	unit text NOT NULL,
	valid_from date NOT NULL,
	valid_to date,
	clock text,
	free_days integer,
	day_counting text,
	calendar_country text GENERATED ALWAYS AS (CASE WHEN day_counting = 'WORKING' THEN country END) STORED,
	CONSTRAINT kind_must_be_surcharge_local_charge_or_dnd CHECK (kind IN ('SURCHARGE', 'LOCAL_CHARGE', 'DND')),
	CONSTRAINT name_must_be_1_to_200_characters CHECK (length(btrim(name)) BETWEEN 1 AND 200),
	CONSTRAINT trade_must_be_null_or_1_to_80_characters CHECK (length(btrim(trade)) BETWEEN 1 AND 80),
	CONSTRAINT code_must_be_null_or_1_to_12_characters CHECK (length(btrim(code)) BETWEEN 1 AND 12),
	CONSTRAINT port_must_be_a_known_location FOREIGN KEY (port) REFERENCES locations ON UPDATE CASCADE,
	CONSTRAINT port_must_be_in_the_country CHECK (port !~ '^[A-Z]{2}[A-Z2-9]{3}$' OR left(port, 2) = country),
	CONSTRAINT container_type_must_be_20dv_40dv_40hc_20rf_or_40rh CHECK (container_type IN ('20DV', '40DV', '40HC', '20RF', '40RH')),
	CONSTRAINT amount_must_be_zero_to_a_billion CHECK (amount BETWEEN 0 AND 1e9),
	CONSTRAINT amount_must_not_have_more_decimals_than_its_currency CHECK (unit = 'PERCENT' OR has_currency_decimals(amount, currency)),
	CONSTRAINT unit_must_be_container_teu_bl_day_or_percent CHECK (unit IN ('CONTAINER', 'TEU', 'BL', 'DAY', 'PERCENT')),
	CONSTRAINT valid_to_must_not_be_before_valid_from CHECK (valid_to >= valid_from),
	CONSTRAINT year_must_be_1990_to_2199 CHECK (valid_from >= '1990-01-01' AND coalesce(valid_to, valid_from) <= '2199-12-31'),
	CONSTRAINT clock_must_be_demurrage_detention_or_combined CHECK (clock IN ('DEMURRAGE', 'DETENTION', 'COMBINED')),
	CONSTRAINT free_days_must_be_0_to_99 CHECK (free_days BETWEEN 0 AND 99),
	CONSTRAINT day_counting_must_be_calendar_or_working CHECK (day_counting IN ('CALENDAR', 'WORKING')),
	CONSTRAINT clock_free_days_and_day_counting_must_be_set_together CHECK (num_nulls(clock, free_days, day_counting) IN (0, 3)),
	CONSTRAINT clock_needs_kind_dnd_and_unit_day CHECK (clock IS NULL OR (kind = 'DND' AND unit = 'DAY')),
	CONSTRAINT working_days_need_a_working_calendar FOREIGN KEY (calendar_country) REFERENCES working_calendars,
	CONSTRAINT validity_must_not_overlap_the_same_charge EXCLUDE USING gist (
		country WITH =,
		kind WITH =,
		get_name_key(name) WITH =,
		get_name_key(trade) WITH =,
		coalesce(direction::text, '') WITH =,
		coalesce(port, '') WITH =,
		coalesce(container_type, '') WITH =,
		daterange(valid_from, valid_to, '[]') WITH &&
	) WHERE (clock IS NULL),
	CONSTRAINT validity_must_not_overlap_the_same_clock EXCLUDE USING gist (
		country WITH =,
		get_name_key(trade) WITH =,
		coalesce(direction::text, '') WITH =,
		coalesce(port, '') WITH =,
		coalesce(container_type, '') WITH =,
		-- A combined clock covers both ranges, so it conflicts with either separate clock.
		(CASE clock WHEN 'DEMURRAGE' THEN int4range(0, 1) WHEN 'DETENTION' THEN int4range(1, 2) ELSE int4range(0, 2) END) WITH &&,
		daterange(valid_from, valid_to, '[]') WITH &&
	) WHERE (clock IS NOT NULL)
);
COMMENT ON TABLE tariffs IS 'Published charges. An empty trade, direction, port or container_type means all of them.';
COMMENT ON COLUMN tariffs.kind IS 'SURCHARGE, LOCAL_CHARGE, or DND for detention and demurrage.';
COMMENT ON COLUMN tariffs.country IS 'ISO 3166 code, such as NL.';
COMMENT ON COLUMN tariffs.trade IS 'Such as Transatlantic. Free-time estimates skip DND rows that name a trade.';
COMMENT ON COLUMN tariffs.code IS 'The charge code on invoices, such as THC.';
COMMENT ON COLUMN tariffs.direction IS 'EXPORT or IMPORT.';
COMMENT ON COLUMN tariffs.port IS 'The code of a port or inland terminal in locations.';
COMMENT ON COLUMN tariffs.container_type IS '20DV, 40DV, 40HC, 20RF or 40RH.';
COMMENT ON COLUMN tariffs.amount IS 'Per unit. For DND, the daily rate after the free days; tariff_tiers holds the later rates.';
COMMENT ON COLUMN tariffs.currency IS 'ISO 4217 code, such as EUR. For PERCENT, the currency of the freight.';
COMMENT ON COLUMN tariffs.unit IS 'CONTAINER, TEU, BL, DAY or PERCENT.';
COMMENT ON COLUMN tariffs.valid_to IS 'The last valid day. Empty means until further notice.';
COMMENT ON COLUMN tariffs.clock IS 'DND only: DEMURRAGE (in the terminal), DETENTION (outside it) or COMBINED (both).';
COMMENT ON COLUMN tariffs.free_days IS 'DND only. The day of discharge is day 1; detention starts the day after gate-out.';
COMMENT ON COLUMN tariffs.day_counting IS 'DND only: CALENDAR, or WORKING to skip weekends and holidays.';
COMMENT ON COLUMN tariffs.calendar_country IS 'Generated. Ties a WORKING tariff to its row in working_calendars.';
--> statement-breakpoint
CREATE TABLE tariff_tiers (
	tariff_id integer NOT NULL,
	from_day integer NOT NULL,
	amount numeric NOT NULL,
	CONSTRAINT two_tiers_start_on_one_day PRIMARY KEY (tariff_id, from_day),
	CONSTRAINT tier_must_belong_to_a_tariff FOREIGN KEY (tariff_id) REFERENCES tariffs ON DELETE CASCADE,
	CONSTRAINT from_day_must_be_at_most_999 CHECK (from_day <= 999),
	CONSTRAINT amount_must_be_zero_to_a_billion CHECK (amount BETWEEN 0 AND 1e9)
);
COMMENT ON TABLE tariff_tiers IS 'The later daily rates of a DND tariff. Each lasts until the next begins.';
COMMENT ON COLUMN tariff_tiers.from_day IS 'Counted from the start of the clock, free days included.';
--> statement-breakpoint
CREATE FUNCTION check_tariff_tiers() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
	-- The trigger argument names the column that holds the tariff's id.
	changed_tariff_id integer := to_jsonb(NEW) ->> TG_ARGV[0];
BEGIN
	IF EXISTS (
		SELECT FROM tariff_tiers JOIN tariffs ON id = tariff_id
		WHERE id = changed_tariff_id AND (clock IS NULL OR from_day <= free_days + 1)
	) THEN
		RAISE check_violation USING
			MESSAGE = format('tariff %s violates constraint "tier_must_start_after_the_first_charged_day"', changed_tariff_id),
			HINT = 'Only a tariff with a clock has tiers. tariffs.amount is the rate of day free_days + 1.';
	END IF;
	IF EXISTS (
		SELECT FROM tariff_tiers JOIN tariffs ON id = tariff_id
		WHERE id = changed_tariff_id AND NOT has_currency_decimals(tariff_tiers.amount, currency)
	) THEN
		RAISE check_violation USING
			MESSAGE = format('a tier of tariff %s violates constraint "amount_must_not_have_more_decimals_than_its_currency"', changed_tariff_id);
	END IF;
	RETURN NULL;
END
$$;
CREATE CONSTRAINT TRIGGER check_tiers AFTER INSERT OR UPDATE ON tariff_tiers
	INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION check_tariff_tiers('tariff_id');
CREATE CONSTRAINT TRIGGER check_tiers AFTER UPDATE OF currency, free_days ON tariffs
	INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION check_tariff_tiers('id');
--> statement-breakpoint
CREATE TRIGGER notify_changed AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON tariffs
	FOR EACH STATEMENT EXECUTE FUNCTION notify_table_changed();
CREATE TRIGGER notify_changed AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON tariff_tiers
	FOR EACH STATEMENT EXECUTE FUNCTION notify_table_changed();
CREATE TRIGGER notify_changed AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON working_calendars
	FOR EACH STATEMENT EXECUTE FUNCTION notify_table_changed();
CREATE TRIGGER notify_changed AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON holidays
	FOR EACH STATEMENT EXECUTE FUNCTION notify_table_changed();
--> statement-breakpoint
CREATE TABLE exchange_rates (
	id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
	port text NOT NULL,
	direction cargo_direction NOT NULL,
	from_currency currency_code NOT NULL,
	to_currency currency_code NOT NULL,
	rate numeric NOT NULL,
	valid_from date NOT NULL,
	valid_to date NOT NULL,
	CONSTRAINT port_must_be_a_known_location FOREIGN KEY (port) REFERENCES locations ON UPDATE CASCADE,
	CONSTRAINT currencies_must_differ CHECK (from_currency <> to_currency),
	CONSTRAINT rate_must_be_above_zero_and_below_a_billion CHECK (rate > 0 AND rate < 1e9),
	CONSTRAINT valid_to_must_not_be_before_valid_from CHECK (valid_to >= valid_from),
	CONSTRAINT year_must_be_1990_to_2199 CHECK (valid_from >= '1990-01-01' AND valid_to <= '2199-12-31'),
	CONSTRAINT validity_must_not_overlap_the_same_rate EXCLUDE USING gist (
		port WITH =,
		direction WITH =,
		from_currency WITH =,
		to_currency WITH =,
		daterange(valid_from, valid_to, '[]') WITH &&
	)
);
COMMENT ON TABLE exchange_rates IS 'The invoice rates that the carrier publishes, by port and direction.';
COMMENT ON COLUMN exchange_rates.direction IS 'EXPORT or IMPORT.';
COMMENT ON COLUMN exchange_rates.rate IS 'Units of to_currency for one unit of from_currency.';
COMMENT ON COLUMN exchange_rates.valid_from IS 'The first vessel date that takes this rate.';
COMMENT ON COLUMN exchange_rates.valid_to IS 'The last vessel date that takes this rate.';
--> statement-breakpoint
CREATE TABLE ecb_rates (
	date date NOT NULL,
	currency currency_code NOT NULL,
	rate numeric NOT NULL,
	CONSTRAINT ecb_rate_is_listed_twice PRIMARY KEY (date, currency),
	CONSTRAINT rate_must_be_above_zero_and_below_a_billion CHECK (rate > 0 AND rate < 1e9)
);
COMMENT ON TABLE ecb_rates IS 'Euro reference rates, shown as indicative where exchange_rates has none. Filled by "npm run import -- rates".';
COMMENT ON COLUMN ecb_rates.rate IS 'Units of the currency for one euro.';
