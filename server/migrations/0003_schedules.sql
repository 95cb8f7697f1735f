CREATE TYPE "public"."inland_mode" AS ENUM('BARGE', 'RAIL', 'TRUCK');--> statement-breakpoint
CREATE TABLE "inland_links" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "inland_links_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"from_code" text NOT NULL,
	"to_code" text NOT NULL,
	"mode" "inland_mode" NOT NULL,
	"duration_hours" integer NOT NULL,
	"weekdays" integer[] DEFAULT '{1,2,3,4,5,6,7}' NOT NULL,
	"departure_time" time(0) DEFAULT '08:00' NOT NULL,
	CONSTRAINT "from_and_to_must_differ" CHECK (from_code <> to_code),
	CONSTRAINT "duration_must_be_1_to_1000_hours" CHECK (duration_hours BETWEEN 1 AND 1000),
	CONSTRAINT "weekdays_must_be_1_monday_to_7_sunday" CHECK (weekdays <> '{}' AND weekdays <@ '{1,2,3,4,5,6,7}' AND array_ndims(weekdays) = 1)
);
--> statement-breakpoint
CREATE TABLE "port_rules" (
	"port_code" text PRIMARY KEY NOT NULL,
	"connection_hours" integer DEFAULT 24 NOT NULL,
	"documentation_cut_off_hours" integer,
	"vgm_cut_off_hours" integer,
	"gate_in_cut_off_hours" integer,
	CONSTRAINT "hours_must_be_0_to_720" CHECK (least(connection_hours, documentation_cut_off_hours, vgm_cut_off_hours, gate_in_cut_off_hours) >= 0
		AND greatest(connection_hours, documentation_cut_off_hours, vgm_cut_off_hours, gate_in_cut_off_hours) <= 720)
);
--> statement-breakpoint
CREATE TABLE "vessel_calls" (
	"reference" text NOT NULL,
	"vessel_id" text NOT NULL,
	"vessel_name" text,
	"service_code" text NOT NULL,
	"service_name" text,
	"import_voyage" text,
	"export_voyage" text,
	"port_code" text NOT NULL,
	"is_cancelled" boolean DEFAULT false NOT NULL,
	"planned_arrival" timestamp with time zone,
	"estimated_arrival" timestamp with time zone,
	"actual_arrival" timestamp with time zone,
	"planned_departure" timestamp with time zone,
	"estimated_departure" timestamp with time zone,
	"actual_departure" timestamp with time zone,
	CONSTRAINT "vessel_calls_reference_vessel_id_pk" PRIMARY KEY("reference","vessel_id"),
	CONSTRAINT "call_needs_a_time_from_2000_to_2099" CHECK (coalesce(least(planned_arrival, estimated_arrival, actual_arrival, planned_departure, estimated_departure, actual_departure) >= '2000-01-01T00:00Z'
		AND greatest(planned_arrival, estimated_arrival, actual_arrival, planned_departure, estimated_departure, actual_departure) < '2100-01-01T00:00Z', false))
);
--> statement-breakpoint
ALTER TABLE "inland_links" ADD CONSTRAINT "inland_links_from_code_locations_code_fk" FOREIGN KEY ("from_code") REFERENCES "public"."locations"("code") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inland_links" ADD CONSTRAINT "inland_links_to_code_locations_code_fk" FOREIGN KEY ("to_code") REFERENCES "public"."locations"("code") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "port_rules" ADD CONSTRAINT "port_rules_port_code_locations_code_fk" FOREIGN KEY ("port_code") REFERENCES "public"."locations"("code") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vessel_calls" ADD CONSTRAINT "vessel_calls_port_code_locations_code_fk" FOREIGN KEY ("port_code") REFERENCES "public"."locations"("code") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "vessel_calls_port_code_index" ON "vessel_calls" USING btree ("port_code");--> statement-breakpoint
COMMENT ON TABLE vessel_calls IS 'The timetable: one row per port call, written by the schedule import and feed.';
COMMENT ON COLUMN vessel_calls.reference IS 'The DCSA transportCallReference.';
COMMENT ON COLUMN vessel_calls.vessel_id IS 'The IMO number, else the MMSI, else the name. A dummy vessel goes by its name.';
COMMENT ON COLUMN vessel_calls.is_cancelled IS 'An omitted or blanked call. It takes no cargo.';
COMMENT ON TABLE inland_links IS 'Barge, rail and truck connections to and from ports. One row per direction.';
COMMENT ON COLUMN inland_links.weekdays IS 'Days of departure at from_code: 1 is Monday, 7 is Sunday.';
COMMENT ON COLUMN inland_links.departure_time IS 'Local time at from_code.';
COMMENT ON TABLE port_rules IS 'Connection time and cut-offs. A port without a row has 24 hours and no cut-offs.';
COMMENT ON COLUMN port_rules.connection_hours IS 'The minimum time from a vessel''s arrival to the departure of the next leg.';
COMMENT ON COLUMN port_rules.documentation_cut_off_hours IS 'Hours before the vessel''s departure.';
COMMENT ON COLUMN port_rules.vgm_cut_off_hours IS 'Hours before the vessel''s departure.';
COMMENT ON COLUMN port_rules.gate_in_cut_off_hours IS 'Hours before the vessel''s departure. Inland legs arrive by then; connection_hours applies when null.';
--> statement-breakpoint
CREATE TRIGGER notify_changed AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON vessel_calls
	FOR EACH STATEMENT EXECUTE FUNCTION notify_table_changed();
--> statement-breakpoint
CREATE TRIGGER notify_changed AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON inland_links
	FOR EACH STATEMENT EXECUTE FUNCTION notify_table_changed();
--> statement-breakpoint
CREATE TRIGGER notify_changed AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON port_rules
	FOR EACH STATEMENT EXECUTE FUNCTION notify_table_changed();
