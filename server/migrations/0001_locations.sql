CREATE TYPE "public"."location_kind" AS ENUM('PORT', 'INLAND');--> statement-breakpoint
CREATE TABLE "locations" (
	"code" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"country" text NOT NULL,
	"kind" "location_kind" NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"time_zone" text
);
--> statement-breakpoint
CREATE TRIGGER notify_changed AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON locations
	FOR EACH STATEMENT EXECUTE FUNCTION notify_table_changed();
