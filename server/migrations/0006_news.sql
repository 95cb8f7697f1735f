CREATE TYPE "public"."news_category" AS ENUM('GENERAL', 'LINER', 'PORT_INLAND', 'RATES', 'SURCHARGES_RULES', 'REGULATIONS');--> statement-breakpoint
CREATE TABLE "news_articles" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
	"category" "news_category" NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"published_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "title_must_not_be_blank" CHECK (title ~ '\S'),
	CONSTRAINT "title_must_be_at_most_200_characters" CHECK (length(title) <= 200),
	CONSTRAINT "body_must_not_be_blank" CHECK (body ~ '\S'),
	CONSTRAINT "body_must_be_at_most_20000_characters" CHECK (length(body) <= 20000),
	CONSTRAINT "published_at_must_be_in_years_2000_to_2199" CHECK (published_at >= '2000-01-01T00:00Z' AND published_at < '2200-01-01T00:00Z')
);
--> statement-breakpoint
COMMENT ON TABLE news_articles IS 'News, edited by staff. An article is pushed once, when it first becomes visible. Delete a row to withdraw it.';--> statement-breakpoint
COMMENT ON COLUMN news_articles.body IS 'Plain text. A blank line separates paragraphs.';--> statement-breakpoint
COMMENT ON COLUMN news_articles.published_at IS 'The article stays hidden until this time.';--> statement-breakpoint
CREATE TRIGGER notify_changed AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON news_articles
	FOR EACH STATEMENT EXECUTE FUNCTION notify_table_changed();
--> statement-breakpoint
CREATE TABLE "news_publications" (
	"number" bigint PRIMARY KEY NOT NULL,
	"article_id" bigint NOT NULL,
	CONSTRAINT "news_publications_article_id_unique" UNIQUE("article_id")
);
--> statement-breakpoint
COMMENT ON TABLE news_publications IS 'Written by the server; do not edit. Numbers articles in the order in which they became visible.';--> statement-breakpoint
COMMENT ON COLUMN news_publications.number IS 'A device keeps the last number that it received as its cursor.';--> statement-breakpoint
COMMENT ON COLUMN news_publications.article_id IS 'Not a foreign key: the row outlives a deleted article, so that its number is never reused.';--> statement-breakpoint
CREATE TABLE "push_devices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"muted_categories" "news_category"[] NOT NULL,
	"last_seen_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
COMMENT ON TABLE push_devices IS 'Written by the server; do not edit. A device without a row receives every category. Rows unseen for 90 days are deleted.';
