CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"email_confirmed_at" timestamp (3) with time zone,
	"suspended_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "orphaned_sessions" (
	"refresh_token_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"handle" text NOT NULL,
	"display_name" text NOT NULL,
	"search_text" text NOT NULL,
	"avatar_media_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "profiles_handle_unique" UNIQUE("handle")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"refreshed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_refreshTokenHash_unique" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "buddy_group_members" (
	"group_id" uuid NOT NULL,
	"link_id" uuid NOT NULL,
	CONSTRAINT "buddy_group_members_group_id_link_id_pk" PRIMARY KEY("group_id","link_id")
);
--> statement-breakpoint
CREATE TABLE "buddy_groups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "buddy_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"buddy_id" uuid,
	"invite_email" text,
	"invited_at" timestamp (3) with time zone,
	"is_default" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dive_shares" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"from_id" uuid NOT NULL,
	"to_id" uuid,
	"held_for_link_id" uuid,
	"source_dive_id" uuid NOT NULL,
	"copy_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"dive" jsonb,
	"packed_profile" text,
	"status" text NOT NULL,
	"offered_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sent_invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sender_id" uuid NOT NULL,
	"email" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"key" text,
	"name" text,
	"page_id" uuid,
	"seq" bigint DEFAULT 0 NOT NULL,
	"erasures" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone,
	CONSTRAINT "conversations_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "conversation_members" (
	"conversation_id" uuid NOT NULL,
	"diver_id" uuid NOT NULL,
	"peer_id" uuid,
	"as_page" boolean DEFAULT false NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"muted" boolean DEFAULT false NOT NULL,
	"hidden_position" bigint DEFAULT 0 NOT NULL,
	"read_position" bigint DEFAULT 0 NOT NULL,
	"outlook" uuid DEFAULT gen_random_uuid() NOT NULL,
	"join_order" bigserial NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "conversation_members_conversation_id_diver_id_pk" PRIMARY KEY("conversation_id","diver_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"conversation_id" uuid NOT NULL,
	"position" bigint NOT NULL,
	"seq" bigint NOT NULL,
	"sender_id" uuid NOT NULL,
	"as_page_id" uuid,
	"text" text NOT NULL,
	"search_text" text NOT NULL,
	"reply_to_id" uuid,
	"dive_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"thread_id" text NOT NULL,
	"parent_id" uuid,
	"author_id" uuid,
	"position" bigint NOT NULL,
	"version" bigint NOT NULL,
	"text" text NOT NULL,
	"t_sec" integer,
	"edited" boolean DEFAULT false NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "thread_readers" (
	"thread_id" text NOT NULL,
	"diver_id" uuid NOT NULL,
	"read_position" bigint DEFAULT 0 NOT NULL,
	"muted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "thread_readers_thread_id_diver_id_pk" PRIMARY KEY("thread_id","diver_id")
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" text PRIMARY KEY NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"owner_id" uuid,
	"seq" bigint DEFAULT 0 NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "settings" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea",
	CONSTRAINT "socket_io_attachments_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "job_schedule" (
	"name" text PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_windows" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"storage_key" text NOT NULL,
	"content_type" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"duration_sec" integer,
	"bytes_by_size" jsonb NOT NULL,
	"total_bytes" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"unused_since" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "media_trash" (
	"storage_key" text PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" integer PRIMARY KEY GENERATED BY DEFAULT AS IDENTITY (sequence name "reports_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"reporter_id" uuid,
	"author_id" uuid,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"note" text NOT NULL,
	"snapshot" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "notification_acts" (
	"notification_id" uuid NOT NULL,
	"actor_id" uuid NOT NULL,
	"target" jsonb NOT NULL,
	"emoji" text,
	"acted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notification_acts_notification_id_actor_id_pk" PRIMARY KEY("notification_id","actor_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"recipient_id" uuid NOT NULL,
	"group_key" text NOT NULL,
	"kind" text NOT NULL,
	"about" jsonb NOT NULL,
	"is_read" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"alerted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "page_dives" (
	"page_id" uuid NOT NULL,
	"dive_id" uuid NOT NULL,
	CONSTRAINT "page_dives_page_id_dive_id_pk" PRIMARY KEY("page_id","dive_id")
);
--> statement-breakpoint
CREATE TABLE "page_follows" (
	"follower_id" uuid NOT NULL,
	"page_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "page_follows_follower_id_page_id_pk" PRIMARY KEY("follower_id","page_id")
);
--> statement-breakpoint
CREATE TABLE "page_staff" (
	"page_id" uuid NOT NULL,
	"diver_id" uuid NOT NULL,
	"role" text NOT NULL,
	"added_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "page_staff_page_id_diver_id_pk" PRIMARY KEY("page_id","diver_id")
);
--> statement-breakpoint
CREATE TABLE "pages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"search_text" text NOT NULL,
	"kind" text NOT NULL,
	"description" text NOT NULL,
	"phone" text,
	"email" text,
	"website" text,
	"address" text,
	"lat" double precision,
	"lng" double precision,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "diver_follows" (
	"follower_id" uuid NOT NULL,
	"diver_id" uuid NOT NULL,
	CONSTRAINT "diver_follows_follower_id_diver_id_pk" PRIMARY KEY("follower_id","diver_id")
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"writer_id" uuid NOT NULL,
	"page_id" uuid,
	"source_id" uuid GENERATED ALWAYS AS (coalesce(page_id, writer_id)) STORED NOT NULL,
	"caption" text NOT NULL,
	"media_ids" uuid[] NOT NULL,
	"dive_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reaction_tallies" (
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"counts" jsonb NOT NULL,
	CONSTRAINT "reaction_tallies_target_type_target_id_pk" PRIMARY KEY("target_type","target_id")
);
--> statement-breakpoint
CREATE TABLE "reactions" (
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"diver_id" uuid NOT NULL,
	"emoji" text NOT NULL,
	"author_id" uuid,
	"version" integer NOT NULL,
	CONSTRAINT "reactions_pk" PRIMARY KEY("target_type","target_id","diver_id","emoji")
);
--> statement-breakpoint
CREATE TABLE "site_revisions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "site_revisions_version_unique" UNIQUE("version")
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" bigint NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"country" text NOT NULL,
	"type" text NOT NULL,
	"evidence" text NOT NULL,
	"approximate" boolean NOT NULL,
	"min_depth_m" double precision,
	"max_depth_m" double precision,
	"description" text NOT NULL,
	"source" text NOT NULL,
	"source_ref" text NOT NULL,
	"credit" text NOT NULL,
	"licence" text NOT NULL,
	"removed" boolean NOT NULL,
	"created_by_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sites_version_unique" UNIQUE("version")
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"record_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"content" text NOT NULL,
	CONSTRAINT "attachments_record_id_id_pk" PRIMARY KEY("record_id","id")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"type" text NOT NULL,
	"version" bigint NOT NULL,
	"data" jsonb,
	"deleted" boolean NOT NULL,
	"stamps" jsonb NOT NULL,
	"applied" jsonb NOT NULL,
	"stored_at" timestamp (3) with time zone NOT NULL,
	"visibility" text GENERATED ALWAYS AS (case when not deleted then data ->> 'visibility' end) STORED,
	"start_at" text GENERATED ALWAYS AS (data ->> 'startAt') STORED
);
--> statement-breakpoint
CREATE TABLE "sync_counters" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL,
	"lost" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_id_accounts_id_fk" FOREIGN KEY ("id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "buddy_group_members" ADD CONSTRAINT "buddy_group_members_group_id_buddy_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."buddy_groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "buddy_group_members" ADD CONSTRAINT "buddy_group_members_link_id_buddy_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."buddy_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "buddy_groups" ADD CONSTRAINT "buddy_groups_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "buddy_links" ADD CONSTRAINT "buddy_links_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "buddy_links" ADD CONSTRAINT "buddy_links_buddy_id_accounts_id_fk" FOREIGN KEY ("buddy_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dive_shares" ADD CONSTRAINT "dive_shares_from_id_accounts_id_fk" FOREIGN KEY ("from_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dive_shares" ADD CONSTRAINT "dive_shares_to_id_accounts_id_fk" FOREIGN KEY ("to_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dive_shares" ADD CONSTRAINT "dive_shares_held_for_link_id_buddy_links_id_fk" FOREIGN KEY ("held_for_link_id") REFERENCES "public"."buddy_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sent_invitations" ADD CONSTRAINT "sent_invitations_sender_id_accounts_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_page_id_pages_id_fk" FOREIGN KEY ("page_id") REFERENCES "public"."pages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_members" ADD CONSTRAINT "conversation_members_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_members" ADD CONSTRAINT "conversation_members_diver_id_accounts_id_fk" FOREIGN KEY ("diver_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation_members" ADD CONSTRAINT "conversation_members_peer_id_accounts_id_fk" FOREIGN KEY ("peer_id") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_accounts_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_reply_to_id_messages_id_fk" FOREIGN KEY ("reply_to_id") REFERENCES "public"."messages"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_accounts_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_readers" ADD CONSTRAINT "thread_readers_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_readers" ADD CONSTRAINT "thread_readers_diver_id_accounts_id_fk" FOREIGN KEY ("diver_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_accounts_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_author_id_accounts_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_acts" ADD CONSTRAINT "notification_acts_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_acts" ADD CONSTRAINT "notification_acts_actor_id_accounts_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_recipient_id_accounts_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "page_dives" ADD CONSTRAINT "page_dives_page_id_pages_id_fk" FOREIGN KEY ("page_id") REFERENCES "public"."pages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "page_dives" ADD CONSTRAINT "page_dives_dive_id_records_id_fk" FOREIGN KEY ("dive_id") REFERENCES "public"."records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "page_follows" ADD CONSTRAINT "page_follows_follower_id_accounts_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "page_follows" ADD CONSTRAINT "page_follows_page_id_pages_id_fk" FOREIGN KEY ("page_id") REFERENCES "public"."pages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "page_staff" ADD CONSTRAINT "page_staff_page_id_pages_id_fk" FOREIGN KEY ("page_id") REFERENCES "public"."pages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "page_staff" ADD CONSTRAINT "page_staff_diver_id_accounts_id_fk" FOREIGN KEY ("diver_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_accounts_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_accounts_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diver_follows" ADD CONSTRAINT "diver_follows_follower_id_accounts_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diver_follows" ADD CONSTRAINT "diver_follows_diver_id_accounts_id_fk" FOREIGN KEY ("diver_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_writer_id_accounts_id_fk" FOREIGN KEY ("writer_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_page_id_pages_id_fk" FOREIGN KEY ("page_id") REFERENCES "public"."pages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reactions" ADD CONSTRAINT "reactions_diver_id_accounts_id_fk" FOREIGN KEY ("diver_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_created_by_id_accounts_id_fk" FOREIGN KEY ("created_by_id") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_record_id_records_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_counters" ADD CONSTRAINT "sync_counters_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_account_id_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "buddy_group_members_link_id_index" ON "buddy_group_members" USING btree ("link_id");--> statement-breakpoint
CREATE INDEX "buddy_groups_owner_id_index" ON "buddy_groups" USING btree ("owner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "buddy_links_owner_id_buddy_id_index" ON "buddy_links" USING btree ("owner_id","buddy_id");--> statement-breakpoint
CREATE UNIQUE INDEX "buddy_links_invite_email_owner_id_index" ON "buddy_links" USING btree ("invite_email","owner_id");--> statement-breakpoint
CREATE INDEX "buddy_links_buddy_id_index" ON "buddy_links" USING btree ("buddy_id");--> statement-breakpoint
CREATE UNIQUE INDEX "dive_shares_to_id_source_dive_id_index" ON "dive_shares" USING btree ("to_id","source_dive_id");--> statement-breakpoint
CREATE UNIQUE INDEX "dive_shares_held_for_link_id_source_dive_id_index" ON "dive_shares" USING btree ("held_for_link_id","source_dive_id");--> statement-breakpoint
CREATE INDEX "dive_shares_from_id_index" ON "dive_shares" USING btree ("from_id");--> statement-breakpoint
CREATE INDEX "sent_invitations_sender_id_index" ON "sent_invitations" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "conversations_page_id_index" ON "conversations" USING btree ("page_id");--> statement-breakpoint
CREATE INDEX "conversation_members_diver_id_index" ON "conversation_members" USING btree ("diver_id");--> statement-breakpoint
CREATE INDEX "conversation_members_peer_id_index" ON "conversation_members" USING btree ("peer_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_conversation_id_position_index" ON "messages" USING btree ("conversation_id","position");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_conversation_id_seq_index" ON "messages" USING btree ("conversation_id","seq");--> statement-breakpoint
CREATE INDEX "messages_sender_id_index" ON "messages" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "messages_reply_to_id_index" ON "messages" USING btree ("reply_to_id");--> statement-breakpoint
CREATE INDEX "comments_thread_id_position_index" ON "comments" USING btree ("thread_id","position");--> statement-breakpoint
CREATE INDEX "comments_author_id_thread_id_index" ON "comments" USING btree ("author_id","thread_id");--> statement-breakpoint
CREATE INDEX "top_level_comments" ON "comments" USING btree ("thread_id","position") WHERE parent_id is null;--> statement-breakpoint
CREATE INDEX "comment_replies" ON "comments" USING btree ("parent_id","position") WHERE parent_id is not null and not deleted;--> statement-breakpoint
CREATE INDEX "pinned_comments" ON "comments" USING btree ("thread_id","position") WHERE t_sec is not null;--> statement-breakpoint
CREATE INDEX "thread_readers_diver_id_index" ON "thread_readers" USING btree ("diver_id");--> statement-breakpoint
CREATE INDEX "threads_owner_id_index" ON "threads" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "media_owner_id_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "open_reports" ON "reports" USING btree ("target_id","reporter_id") WHERE closed_at is null;--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_author_id_index" ON "reports" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "notification_acts_notification_id_acted_at_index" ON "notification_acts" USING btree ("notification_id","acted_at");--> statement-breakpoint
CREATE INDEX "notification_acts_actor_id_index" ON "notification_acts" USING btree ("actor_id");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_recipient_id_group_key_index" ON "notifications" USING btree ("recipient_id","group_key");--> statement-breakpoint
CREATE INDEX "notifications_recipient_id_updated_at_id_index" ON "notifications" USING btree ("recipient_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "page_dives_dive_id_index" ON "page_dives" USING btree ("dive_id");--> statement-breakpoint
CREATE INDEX "page_follows_page_id_index" ON "page_follows" USING btree ("page_id");--> statement-breakpoint
CREATE INDEX "page_staff_diver_id_index" ON "page_staff" USING btree ("diver_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_owner_a_page" ON "page_staff" USING btree ("page_id") WHERE role = 'owner';--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_blocker_id_index" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE INDEX "diver_follows_diver_id_index" ON "diver_follows" USING btree ("diver_id");--> statement-breakpoint
CREATE INDEX "posts_by_source" ON "posts" USING btree ("source_id","created_at","id");--> statement-breakpoint
CREATE INDEX "posts_writer_id_index" ON "posts" USING btree ("writer_id");--> statement-breakpoint
CREATE INDEX "posts_page_id_index" ON "posts" USING btree ("page_id");--> statement-breakpoint
CREATE INDEX "posts_by_media" ON "posts" USING gin ("media_ids");--> statement-breakpoint
CREATE UNIQUE INDEX "reactions_target_type_target_id_version_index" ON "reactions" USING btree ("target_type","target_id","version");--> statement-breakpoint
CREATE INDEX "reactions_diver_id_author_id_index" ON "reactions" USING btree ("diver_id","author_id");--> statement-breakpoint
CREATE INDEX "sites_lat_index" ON "sites" USING btree ("lat");--> statement-breakpoint
CREATE INDEX "sites_created_by_id_index" ON "sites" USING btree ("created_by_id");--> statement-breakpoint
CREATE UNIQUE INDEX "records_owner_id_version_index" ON "records" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "records_to_purge" ON "records" USING btree ("stored_at") WHERE deleted and data is not null;--> statement-breakpoint
CREATE INDEX "dives_by_owner" ON "records" USING btree ("owner_id","start_at","id") WHERE visibility is not null;--> statement-breakpoint
CREATE INDEX "dives_by_media" ON "records" USING gin ((data -> 'mediaIds')) WHERE data -> 'mediaIds' <> '[]';--> statement-breakpoint
CREATE INDEX "cards_by_media" ON "records" USING btree ((data ->> 'cardImageId')) WHERE data ->> 'cardImageId' is not null;--> statement-breakpoint
CREATE INDEX "public_dives" ON "records" USING btree ("start_at","id") WHERE visibility = 'public';