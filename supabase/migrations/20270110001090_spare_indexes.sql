-- Each of these costs a write, and another index serves all that it did.

drop index public.memberships_project_id_idx1, public.comments_project_id_id_idx, public.photos_project_id_id_idx;
