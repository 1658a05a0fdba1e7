CREATE SCHEMA "tower";
--> statement-breakpoint
CREATE TABLE "branches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"user_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"request_hash" text NOT NULL,
	"answer" json,
	"received_at" timestamp with time zone NOT NULL,
	CONSTRAINT "receipts_user_id_client_id_pk" PRIMARY KEY("user_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"mobile" text NOT NULL,
	"password_hash" text NOT NULL,
	"role" text NOT NULL,
	"name" text NOT NULL,
	"branch_id" uuid,
	"rider_type" text,
	"vehicle" text,
	"status" text DEFAULT 'active' NOT NULL,
	"preferred_map_app" text DEFAULT 'ask' NOT NULL,
	"heard_at" timestamp with time zone,
	CONSTRAINT "users_mobile_unique" UNIQUE("mobile")
);
--> statement-breakpoint
CREATE TABLE "failed_attempts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shipment_id" uuid NOT NULL,
	"run_id" uuid NOT NULL,
	"rider_id" uuid NOT NULL,
	"event_client_id" uuid NOT NULL,
	"attempt" integer NOT NULL,
	"reason" text NOT NULL,
	"note" text NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feed" (
	"branch_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"id" uuid NOT NULL,
	"rider_id" uuid NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	"fact" json NOT NULL,
	"origin" text,
	"other_rider_id" uuid,
	CONSTRAINT "feed_branch_id_seq_pk" PRIMARY KEY("branch_id","seq")
);
--> statement-breakpoint
CREATE TABLE "feed_heads" (
	"branch_id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "status_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "status_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"shipment_id" uuid NOT NULL,
	"run_id" uuid NOT NULL,
	"rider_id" uuid NOT NULL,
	"from" text NOT NULL,
	"to" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"client_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "verdicts" (
	"user_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"content_hash" text NOT NULL,
	"seq" bigint,
	"code" text,
	"message" text,
	"payload" text,
	"outcome" text,
	"shipment_id" uuid,
	"run_id" uuid,
	CONSTRAINT "verdicts_user_id_client_id_pk" PRIMARY KEY("user_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"details" json,
	"reject_reason" text,
	"submitted_at" timestamp with time zone,
	"submission" integer DEFAULT 0 NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"decided_by" uuid,
	"decided_at" timestamp with time zone,
	CONSTRAINT "applications_userId_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"application_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"file_ref" uuid NOT NULL,
	"status" text NOT NULL,
	"reason" text,
	"decided_by" uuid,
	CONSTRAINT "documents_applicationId_kind_unique" UNIQUE("application_id","kind")
);
--> statement-breakpoint
CREATE TABLE "lesson_images" (
	"name" text PRIMARY KEY NOT NULL,
	"content_type" text NOT NULL,
	"base64" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lessons" (
	"id" text PRIMARY KEY NOT NULL,
	"order" integer NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"questions" json NOT NULL,
	"quiz_version" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "training_progress" (
	"user_id" uuid NOT NULL,
	"lesson_id" text NOT NULL,
	"best_score" integer NOT NULL,
	"passed" boolean NOT NULL,
	CONSTRAINT "training_progress_user_id_lesson_id_pk" PRIMARY KEY("user_id","lesson_id")
);
--> statement-breakpoint
CREATE TABLE "attempt_photos" (
	"rider_id" uuid NOT NULL,
	"event_client_id" uuid NOT NULL,
	"shipment_id" uuid NOT NULL,
	"ref" uuid NOT NULL,
	CONSTRAINT "attempt_photos_rider_id_event_client_id_pk" PRIMARY KEY("rider_id","event_client_id")
);
--> statement-breakpoint
CREATE TABLE "claims" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"rider_id" uuid NOT NULL,
	"event_client_id" uuid NOT NULL,
	"shipment_id" uuid NOT NULL,
	"run_id" uuid NOT NULL,
	"cod_collected" numeric(14, 2) NOT NULL,
	"code" text NOT NULL,
	"message" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"staff_id" uuid,
	"note" text,
	"decided_at" timestamp with time zone,
	CONSTRAINT "claims_riderId_eventClientId_unique" UNIQUE("rider_id","event_client_id")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"ref" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"branch_id" uuid,
	"sha256" text NOT NULL,
	"content_type" text NOT NULL,
	"size" integer NOT NULL,
	"received_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pod_files" (
	"pod_id" uuid NOT NULL,
	"slot" text NOT NULL,
	"ref" uuid NOT NULL,
	CONSTRAINT "pod_files_pod_id_slot_pk" PRIMARY KEY("pod_id","slot")
);
--> statement-breakpoint
CREATE TABLE "pods" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"rider_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"event_client_id" uuid NOT NULL,
	"shipment_id" uuid NOT NULL,
	"run_id" uuid NOT NULL,
	"receiver_name" text NOT NULL,
	"relation" text NOT NULL,
	"note" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"captured_at" timestamp with time zone NOT NULL,
	"cod_collected" numeric(14, 2) NOT NULL,
	"photo_count" integer NOT NULL,
	"needs_review" boolean NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	CONSTRAINT "pods_riderId_eventClientId_unique" UNIQUE("rider_id","event_client_id")
);
--> statement-breakpoint
CREATE TABLE "location_pings" (
	"rider_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"run_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"accuracy" double precision,
	CONSTRAINT "location_pings_rider_id_at_pk" PRIMARY KEY("rider_id","at")
);
--> statement-breakpoint
CREATE TABLE "positions" (
	"rider_id" uuid PRIMARY KEY NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "runs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"rider_id" uuid NOT NULL,
	"branch_id" uuid NOT NULL,
	"date" date NOT NULL,
	"status" text DEFAULT 'planned' NOT NULL,
	"assigned_at" timestamp with time zone NOT NULL,
	"started_at" timestamp with time zone,
	"start_lat" double precision,
	"start_lng" double precision,
	"closed_at" timestamp with time zone,
	"stop_order" json DEFAULT '[]'::json NOT NULL,
	"approximate" boolean DEFAULT false NOT NULL,
	"debriefed" boolean DEFAULT false NOT NULL,
	"handed_over" boolean DEFAULT false NOT NULL,
	CONSTRAINT "runs_riderId_date_unique" UNIQUE("rider_id","date")
);
--> statement-breakpoint
CREATE TABLE "shipments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"awb" text NOT NULL,
	"run_id" uuid NOT NULL,
	"customer_name" text NOT NULL,
	"customer_phone" text NOT NULL,
	"address" text NOT NULL,
	"pincode" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"weight_kg" double precision NOT NULL,
	"pieces" integer NOT NULL,
	"priority" text NOT NULL,
	"instructions" text NOT NULL,
	"cod_amount" numeric(14, 2) NOT NULL,
	CONSTRAINT "shipments_awb_unique" UNIQUE("awb")
);
--> statement-breakpoint
CREATE TABLE "stops" (
	"run_id" uuid NOT NULL,
	"shipment_id" uuid NOT NULL,
	"status" text DEFAULT 'assigned' NOT NULL,
	"attempt" integer DEFAULT 1 NOT NULL,
	"arrived_at" timestamp with time zone,
	"finished_at" timestamp with time zone,
	"fail_reason" text,
	"cash" numeric(14, 2) DEFAULT 0 NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "stops_run_id_shipment_id_pk" PRIMARY KEY("run_id","shipment_id")
);
--> statement-breakpoint
CREATE TABLE "tracks" (
	"run_id" uuid PRIMARY KEY NOT NULL,
	"km" double precision NOT NULL,
	"anchor" json,
	"last_ping_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "debriefs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"run_id" uuid NOT NULL,
	"items" json NOT NULL,
	"issues" text NOT NULL,
	"submitted_at" timestamp with time zone NOT NULL,
	"reviewed" boolean DEFAULT false NOT NULL,
	"reviewed_by" uuid,
	CONSTRAINT "debriefs_runId_unique" UNIQUE("run_id")
);
--> statement-breakpoint
CREATE TABLE "handovers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"run_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"expected" numeric(14, 2) NOT NULL,
	"counted" numeric(14, 2) NOT NULL,
	"variance" numeric(14, 2) NOT NULL,
	"under_review" json NOT NULL,
	"flagged" boolean NOT NULL,
	"late_proof_at" timestamp with time zone,
	"note" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "handovers_runId_unique" UNIQUE("run_id")
);
--> statement-breakpoint
CREATE TABLE "reassignments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shipment_ids" json NOT NULL,
	"from_rider_id" uuid NOT NULL,
	"to_rider_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"to_run_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"reordered" boolean DEFAULT false NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "import_parts" (
	"id" serial PRIMARY KEY NOT NULL,
	"import_id" uuid NOT NULL,
	"accepted" boolean DEFAULT false NOT NULL,
	"staged_at" timestamp with time zone NOT NULL,
	"date" date NOT NULL,
	"rows" json NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_decided_by_users_id_fk" FOREIGN KEY ("decided_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_file_ref_files_ref_fk" FOREIGN KEY ("file_ref") REFERENCES "public"."files"("ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_decided_by_users_id_fk" FOREIGN KEY ("decided_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "training_progress" ADD CONSTRAINT "training_progress_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "training_progress" ADD CONSTRAINT "training_progress_lesson_id_lessons_id_fk" FOREIGN KEY ("lesson_id") REFERENCES "public"."lessons"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempt_photos" ADD CONSTRAINT "attempt_photos_rider_id_users_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempt_photos" ADD CONSTRAINT "attempt_photos_ref_files_ref_fk" FOREIGN KEY ("ref") REFERENCES "public"."files"("ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_rider_id_users_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_shipment_id_shipments_id_fk" FOREIGN KEY ("shipment_id") REFERENCES "public"."shipments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_run_id_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."runs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_staff_id_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pod_files" ADD CONSTRAINT "pod_files_pod_id_pods_id_fk" FOREIGN KEY ("pod_id") REFERENCES "public"."pods"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pod_files" ADD CONSTRAINT "pod_files_ref_files_ref_fk" FOREIGN KEY ("ref") REFERENCES "public"."files"("ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pods" ADD CONSTRAINT "pods_rider_id_users_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pods" ADD CONSTRAINT "pods_shipment_id_shipments_id_fk" FOREIGN KEY ("shipment_id") REFERENCES "public"."shipments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pods" ADD CONSTRAINT "pods_run_id_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."runs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "positions" ADD CONSTRAINT "positions_rider_id_users_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "runs" ADD CONSTRAINT "runs_rider_id_users_id_fk" FOREIGN KEY ("rider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "runs" ADD CONSTRAINT "runs_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipments" ADD CONSTRAINT "shipments_run_id_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."runs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stops" ADD CONSTRAINT "stops_run_id_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."runs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stops" ADD CONSTRAINT "stops_shipment_id_shipments_id_fk" FOREIGN KEY ("shipment_id") REFERENCES "public"."shipments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracks" ADD CONSTRAINT "tracks_run_id_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."runs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "debriefs" ADD CONSTRAINT "debriefs_run_id_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."runs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "debriefs" ADD CONSTRAINT "debriefs_reviewed_by_users_id_fk" FOREIGN KEY ("reviewed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_run_id_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."runs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_staff_id_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reassignments" ADD CONSTRAINT "reassignments_from_rider_id_users_id_fk" FOREIGN KEY ("from_rider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reassignments" ADD CONSTRAINT "reassignments_to_rider_id_users_id_fk" FOREIGN KEY ("to_rider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reassignments" ADD CONSTRAINT "reassignments_staff_id_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reassignments" ADD CONSTRAINT "reassignments_to_run_id_runs_id_fk" FOREIGN KEY ("to_run_id") REFERENCES "public"."runs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_branch_id_index" ON "users" USING btree ("branch_id");--> statement-breakpoint
CREATE INDEX "failed_attempts_shipment_id_index" ON "failed_attempts" USING btree ("shipment_id");--> statement-breakpoint
CREATE INDEX "claims_open_by_run" ON "claims" USING btree ("run_id") WHERE state = 'open';--> statement-breakpoint
CREATE INDEX "claims_run_id_index" ON "claims" USING btree ("run_id");--> statement-breakpoint
CREATE INDEX "claims_shipment_id_index" ON "claims" USING btree ("shipment_id");--> statement-breakpoint
CREATE INDEX "files_owner_id_index" ON "files" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "pods_shipment_id_index" ON "pods" USING btree ("shipment_id");--> statement-breakpoint
CREATE INDEX "pods_run_id_index" ON "pods" USING btree ("run_id");--> statement-breakpoint
CREATE INDEX "location_pings_run_id_index" ON "location_pings" USING btree ("run_id");--> statement-breakpoint
CREATE INDEX "runs_branch_id_date_index" ON "runs" USING btree ("branch_id","date");--> statement-breakpoint
CREATE INDEX "runs_not_handed_over" ON "runs" USING btree ("branch_id","date") WHERE not handed_over;--> statement-breakpoint
CREATE INDEX "runs_unfinished" ON "runs" USING btree ("rider_id","date") WHERE started_at is not null and not debriefed;--> statement-breakpoint
CREATE INDEX "shipments_bare_awb" ON "shipments" USING btree (upper(ltrim(awb, '0')));--> statement-breakpoint
CREATE INDEX "shipments_run_id_index" ON "shipments" USING btree ("run_id");--> statement-breakpoint
CREATE INDEX "stops_shipment_id_index" ON "stops" USING btree ("shipment_id");--> statement-breakpoint
CREATE INDEX "debriefs_unreviewed" ON "debriefs" USING btree ("run_id") WHERE not reviewed;--> statement-breakpoint
CREATE VIEW "tower"."feed" AS (
  select branch_id, seq, id, fact->>'kind' as kind, rider_id, received_at,
    (fact->>'runId')::uuid as run_id, (fact->>'shipmentId')::uuid as shipment_id,
    fact->>'awb' as awb, fact->>'from' as "from", fact->>'to' as "to",
    (fact->>'at')::timestamptz as at, (fact->>'clientId')::uuid as client_id,
    fact::jsonb as detail
  from public.feed);--> statement-breakpoint
CREATE VIEW "tower"."handovers" AS (
  select h.id, h.run_id, r.branch_id, r.rider_id, r.date, h.staff_id, h.expected, h.counted,
    h.variance, h.under_review::jsonb as under_review, h.flagged, h.late_proof_at, h.note, h.at
  from public.handovers h
  join public.runs r on r.id = h.run_id);--> statement-breakpoint
CREATE VIEW "tower"."proofs" AS (
  select p.id, p.shipment_id, s.awb, r.branch_id, p.run_id, p.rider_id, p.event_client_id,
    p.receiver_name, p.relation, p.note, p.lat, p.lng, p.lat is null as location_missing,
    p.captured_at, p.received_at, p.cod_collected, p.needs_review, c.state as review, p.photo_count,
    (select ref from public.pod_files where pod_id = p.id and slot = 'signature') as signature_ref,
    array(select ref from public.pod_files where pod_id = p.id and slot <> 'signature' order by slot)
      as photo_refs
  from public.pods p
  join public.shipments s on s.id = p.shipment_id
  join public.runs r on r.id = p.run_id
  left join public.claims c on c.rider_id = p.rider_id and c.event_client_id = p.event_client_id);--> statement-breakpoint
CREATE VIEW "tower"."rider_positions" AS (
  select p.rider_id, u.branch_id, u.name as rider_name, p.lat, p.lng, p.at, u.heard_at
  from public.positions p
  join public.users u on u.id = p.rider_id);--> statement-breakpoint
CREATE VIEW "tower"."runs" AS (
  select r.id, r.branch_id, r.rider_id, u.name as rider_name, r.date, r.status, r.started_at,
    r.start_lat, r.start_lng, r.closed_at, r.debriefed, coalesce(t.km, 0) as distance_km,
    (select coalesce(sum(cash), 0) from public.stops where run_id = r.id) as cash_expected
  from public.runs r
  join public.users u on u.id = r.rider_id
  left join public.tracks t on t.run_id = r.id);--> statement-breakpoint
CREATE VIEW "tower"."shipments" AS (
  select s.id, s.awb, r.branch_id, s.run_id, r.rider_id, r.date, st.status, st.attempt,
    st.fail_reason, s.customer_name, s.customer_phone, s.address, s.pincode, s.lat, s.lng,
    s.weight_kg, s.pieces, s.priority, s.instructions, s.cod_amount, st.updated_at
  from public.shipments s
  join public.runs r on r.id = s.run_id
  join public.stops st on st.run_id = s.run_id and st.shipment_id = s.id);