CREATE TYPE "public"."location_kind" AS ENUM('PORT', 'INLAND');--> statement-breakpoint
CREATE TABLE "locations" (
	"code" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"country" text NOT NULL,
	"kind" "location_kind" NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"time_zone" text,
	"subdivision" text,
	"aliases" text,
	"unlocode_name" text,
	"staff_columns" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "code_must_be_2_to_20_capitals_or_digits" CHECK (code ~ '^[A-Z0-9][A-Z0-9-]{1,19}$'),
	CONSTRAINT "name_must_have_1_to_120_characters" CHECK (length(trim(name)) between 1 and 120),
	CONSTRAINT "country_must_be_a_two_letter_code" CHECK (country ~ '^[A-Z]{2}$'),
	CONSTRAINT "lat_must_be_within_90_degrees" CHECK (lat between -90 and 90),
	CONSTRAINT "lng_must_be_within_180_degrees" CHECK (lng between -180 and 180),
	CONSTRAINT "lat_and_lng_must_be_given_together" CHECK ((lat is null) = (lng is null))
);
--> statement-breakpoint
COMMENT ON TABLE locations IS 'Ports and inland places, from UN/LOCODE and from staff.';
COMMENT ON COLUMN locations.code IS 'A UN/LOCODE without its space, such as NLRTM, or an id of your own.';
COMMENT ON COLUMN locations.country IS 'ISO 3166 code, such as NL.';
COMMENT ON COLUMN locations.time_zone IS 'IANA name, such as Europe/Amsterdam.';
COMMENT ON COLUMN locations.subdivision IS 'ISO 3166-2 code of the state or province, such as CA.';
COMMENT ON COLUMN locations.aliases IS 'Other names that searches match, separated by commas, semicolons or slashes: Saigon / HCMC.';
COMMENT ON COLUMN locations.unlocode_name IS 'The official name, which searches also match.';
COMMENT ON COLUMN locations.staff_columns IS 'Filled automatically: the columns that staff have set and a UN/LOCODE import leaves alone.';
--> statement-breakpoint
CREATE FUNCTION record_staff_columns() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	-- AT TIME ZONE raises for an unknown zone. The pattern excludes the offsets that it also accepts.
	PERFORM now() AT TIME ZONE NEW.time_zone;
	IF NEW.time_zone !~ '^(UTC|Etc/GMT[+-]\d+|[A-Za-z]+/[A-Za-z_/-]+)$' THEN
		RAISE check_violation USING MESSAGE = 'time_zone must be an IANA name such as Europe/Amsterdam';
	END IF;
	NEW.staff_columns := ARRAY(
		SELECT unnest(NEW.staff_columns)
		UNION
		SELECT key FROM jsonb_each(to_jsonb(NEW) - '{code,unlocode_name,staff_columns}'::text[])
		WHERE value <> coalesce(to_jsonb(OLD) -> key, 'null')
		UNION
		SELECT unnest('{lat,lng}'::text[]) WHERE (NEW.lat, NEW.lng) IS DISTINCT FROM (OLD.lat, OLD.lng)
		ORDER BY 1
	);
	RETURN NEW;
END
$$;
--> statement-breakpoint
COMMENT ON FUNCTION record_staff_columns IS 'Validates a console edit of a location and protects it from UN/LOCODE imports.';
--> statement-breakpoint
CREATE TRIGGER record_console_edit BEFORE INSERT OR UPDATE ON locations
	FOR EACH ROW WHEN (current_setting('fairlead.is_importing', true) IS DISTINCT FROM 'on')
	EXECUTE FUNCTION record_staff_columns();
--> statement-breakpoint
CREATE TRIGGER notify_changed AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON locations
	FOR EACH STATEMENT EXECUTE FUNCTION notify_table_changed();
