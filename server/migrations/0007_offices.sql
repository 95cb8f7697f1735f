CREATE TABLE "offices" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
	"name" text NOT NULL,
	"country" country_code NOT NULL,
	"city" text NOT NULL,
	"address" text NOT NULL,
	"phone" text NOT NULL,
	"email" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"hours" text NOT NULL,
	CONSTRAINT "office_name_is_already_used" UNIQUE("name"),
	CONSTRAINT name_must_not_be_blank CHECK (name ~ '\S'),
	CONSTRAINT city_must_not_be_blank CHECK (city ~ '\S'),
	CONSTRAINT address_must_not_be_blank CHECK (address ~ '\S'),
	CONSTRAINT hours_must_not_be_blank CHECK (hours ~ '\S'),
	CONSTRAINT phone_must_be_one_number_with_plus_and_country_code CHECK (phone ~ '^\+[1-9]([ ().-]*[0-9]){6,15}$'),
	CONSTRAINT email_must_be_one_address CHECK (email ~ '^[^@\s,;:<>]+@[[:alnum:]-]+(\.[[:alnum:]-]+)+$'),
	CONSTRAINT lat_must_be_between_minus_90_and_90 CHECK (lat BETWEEN -90 AND 90),
	CONSTRAINT lng_must_be_between_minus_180_and_180 CHECK (lng BETWEEN -180 AND 180)
);
--> statement-breakpoint
COMMENT ON TABLE offices IS 'The offices and agencies that customers can call, e-mail and visit.';
COMMENT ON COLUMN offices.id IS 'Generated. Shared links contain it, so update an office instead of replacing it.';
COMMENT ON COLUMN offices.name IS 'The list is sorted by name, so start it with the city: Rotterdam Head Office.';
COMMENT ON COLUMN offices.country IS 'ISO 3166 code, such as NL. The app shows the name of the country.';
COMMENT ON COLUMN offices.address IS 'Street, postcode and city, without the country. It may have several lines.';
COMMENT ON COLUMN offices.phone IS 'One number in international format, such as +44 20 7946 0100.';
COMMENT ON COLUMN offices.lat IS 'Latitude of the entrance in decimal degrees; south is negative.';
COMMENT ON COLUMN offices.lng IS 'Longitude of the entrance in decimal degrees; west is negative.';
COMMENT ON COLUMN offices.hours IS 'Opening hours in local time, shown as written. It may have several lines.';
