-- Calls the scheduled run every 15 seconds, where the database has pg_cron, pg_net and Vault. See docs/push.md.

-- Does nothing until both secrets are in Vault.
create function private.call_scheduled_run()
returns void language plpgsql set search_path = '' as $$
begin
  perform net.http_post(
      url := rtrim(address.decrypted_secret, '/') || '/functions/v1/scheduled-run',
      headers := jsonb_build_object('Content-Type', 'application/json', 'X-Schedule-Secret', secret.decrypted_secret),
      timeout_milliseconds := 60000)
    from vault.decrypted_secrets address, vault.decrypted_secrets secret
    where address.name = 'project_url' and secret.name = 'schedule_secret';
end $$;

do $$
begin
  if (select count(*) from pg_available_extensions where name in ('pg_cron', 'pg_net')) < 2
    or to_regclass('vault.decrypted_secrets') is null then
    raise notice 'No pg_cron, pg_net or Vault here, so something else must call the scheduled-run function.';
    return;
  end if;

  create extension if not exists pg_cron with schema pg_catalog;
  create extension if not exists pg_net with schema extensions;
  perform cron.schedule('gateboard-run', '15 seconds', 'select private.call_scheduled_run()');
  -- pg_cron logs every run, and never clears its log.
  perform cron.schedule('gateboard-run-log', '17 3 * * *', $job$
    delete from cron.job_run_details
    where end_time < now() - interval '3 days' and jobid in (select jobid from cron.job where jobname like 'gateboard-%')
  $job$);
end $$;
