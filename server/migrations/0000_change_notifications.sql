CREATE FUNCTION notify_table_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	PERFORM pg_notify('table_changed', TG_TABLE_NAME);
	RETURN NULL;
END
$$;
--> statement-breakpoint
COMMENT ON FUNCTION notify_table_changed IS 'Tells running servers to reload what they hold of a table.';
