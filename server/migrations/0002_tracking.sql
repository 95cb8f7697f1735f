CREATE TABLE "event_imports" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
	"digest" text NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	CONSTRAINT "event_imports_digest_unique" UNIQUE("digest")
);
--> statement-breakpoint
COMMENT ON TABLE event_imports IS 'One row per distinct event payload, so that a payload imported again keeps its first receipt time. Written by the event importer.';
--> statement-breakpoint
CREATE TABLE "shipment_events" (
	"reference_key" text COLLATE "C" NOT NULL,
	"digest" text COLLATE "C" NOT NULL,
	"content" json NOT NULL,
	"reported_at" timestamp with time zone NOT NULL,
	"first_import_id" bigint NOT NULL,
	"last_import_id" bigint NOT NULL,
	CONSTRAINT "shipment_events_reference_key_digest_pk" PRIMARY KEY("reference_key","digest")
);
--> statement-breakpoint
COMMENT ON TABLE shipment_events IS 'Every version of every tracking event. Written by the event importer.';
COMMENT ON COLUMN shipment_events.reference_key IS 'CONTAINER:number, or BOOKING:number or BL:number for an event that names no container.';
COMMENT ON COLUMN shipment_events.digest IS 'A hash of content.';
COMMENT ON COLUMN shipment_events.reported_at IS 'The event''s creation or its receipt, whichever is earlier.';
--> statement-breakpoint
CREATE TABLE "document_containers" (
	"document_key" text COLLATE "C" NOT NULL,
	"container_key" text COLLATE "C" NOT NULL,
	CONSTRAINT "document_containers_document_key_container_key_pk" PRIMARY KEY("document_key","container_key")
);
--> statement-breakpoint
COMMENT ON TABLE document_containers IS 'The containers whose events name each booking or B/L. Written by the event importer.';
--> statement-breakpoint
CREATE TABLE "shipments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"reference_key" text COLLATE "C" NOT NULL,
	"is_current" boolean NOT NULL,
	"anchor_event_digest" text COLLATE "C",
	"journey_digest" text,
	"location_revision" bigint NOT NULL,
	"response_body" bytea NOT NULL
);
--> statement-breakpoint
CREATE INDEX "shipments_reference_key_index" ON "shipments" USING btree ("reference_key");
--> statement-breakpoint
COMMENT ON TABLE shipments IS 'The trace of each booking, B/L and container journey, derived from shipment_events. Written by the event importer.';
COMMENT ON COLUMN shipments.is_current IS 'A lookup by reference finds this row. Other rows are found only by id.';
COMMENT ON COLUMN shipments.anchor_event_digest IS 'For a container: the id stays with whichever journey holds this event.';
COMMENT ON COLUMN shipments.journey_digest IS 'For a container: a hash of the journey that response_body was derived from.';
COMMENT ON COLUMN shipments.location_revision IS 'The location_revision whose names and time zones response_body uses.';
COMMENT ON COLUMN shipments.response_body IS 'The JSON that /trace answers, compressed with gzip.';
--> statement-breakpoint
CREATE TABLE "location_revision" (
	"revision" bigint NOT NULL
);
--> statement-breakpoint
COMMENT ON TABLE location_revision IS 'One row that counts the writes to locations. Maintained by a trigger.';
INSERT INTO location_revision VALUES (0);
--> statement-breakpoint
CREATE FUNCTION increment_location_revision() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
	UPDATE location_revision SET revision = revision + 1;
	RETURN NULL;
END
$$;
--> statement-breakpoint
-- BEFORE, so that concurrent writers lock the counter ahead of any location and cannot deadlock.
CREATE TRIGGER increment_revision BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON locations
	FOR EACH STATEMENT EXECUTE FUNCTION increment_location_revision();
