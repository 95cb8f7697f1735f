CREATE TABLE "route_ports" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "route_ports_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"route_code" text NOT NULL,
	"location_code" text NOT NULL,
	"day_offset" integer NOT NULL,
	CONSTRAINT "port_must_not_be_listed_twice_on_one_day" UNIQUE("route_code","day_offset","location_code"),
	CONSTRAINT "day_offset_must_be_0_to_365" CHECK (day_offset between 0 and 365)
);
--> statement-breakpoint
CREATE TABLE "routes" (
	"code" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"trade_area" text NOT NULL,
	"path" jsonb,
	CONSTRAINT "code_must_be_1_to_12_capitals_or_digits" CHECK (code ~ '^[A-Z0-9][A-Z0-9-]{0,11}$'),
	CONSTRAINT "name_must_not_be_empty" CHECK (trim(name) <> ''),
	CONSTRAINT "trade_area_must_not_be_empty" CHECK (trim(trade_area) <> ''),
	CONSTRAINT "path_must_be_a_list_of_at_most_2000_lat_lng_points" CHECK (jsonb_path_query_array(path, '$[0 to 1999] ? (@.lat.type() == "number" && @.lng.type() == "number" && @.lat.abs() <= 90 && @.lng.abs() <= 180)') = path)
);
--> statement-breakpoint
ALTER TABLE "route_ports" ADD CONSTRAINT "route_ports_route_code_routes_code_fk" FOREIGN KEY ("route_code") REFERENCES "public"."routes"("code") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "route_ports" ADD CONSTRAINT "route_ports_location_code_locations_code_fk" FOREIGN KEY ("location_code") REFERENCES "public"."locations"("code") ON DELETE no action ON UPDATE cascade;
--> statement-breakpoint
COMMENT ON TABLE routes IS 'The services listed in the app. Their ports are in route_ports.';
COMMENT ON COLUMN routes.code IS 'The service code, such as AE1. Shared links contain it.';
COMMENT ON COLUMN routes.trade_area IS 'The app offers each distinct value as a filter.';
COMMENT ON COLUMN routes.path IS 'The line on the map, as [{"lat": 51.9, "lng": 4.1}, ...]. Leave it empty to follow the sea lanes.';
COMMENT ON TABLE route_ports IS 'Port rotations, ordered by day_offset and then id. List the first port again at the end to close a loop.';
COMMENT ON COLUMN route_ports.day_offset IS 'Days since the first port of the rotation.';
--> statement-breakpoint
CREATE TRIGGER notify_changed AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON routes
	FOR EACH STATEMENT EXECUTE FUNCTION notify_table_changed();
--> statement-breakpoint
CREATE TRIGGER notify_changed AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON route_ports
	FOR EACH STATEMENT EXECUTE FUNCTION notify_table_changed();
