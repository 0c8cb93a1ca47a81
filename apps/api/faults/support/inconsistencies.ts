import sharp from "sharp";
import { getPhotoKeys, PHOTO_PATH } from "../../src/domain/photo-keys.js";
import type { HttpClient } from "../../test/support/http-client.js";
import type { Deployment } from "./deployment.js";
import type { RowState, WriteJournal } from "./write-journal.js";

async function findLostWrites({ database }: Deployment, journal: WriteJournal) {
  const { rows } = await database.$client.query(`
    select id, rating from reviews
    union all select id, null from visits
    union all select id, null from gym_photos`);
  const statesById = new Map<string, RowState>(
    rows.map(({ id, rating }) => [id, rating ?? "present"]),
  );
  return [...journal.allowedStatesById].flatMap(([id, allowedStates]) => {
    const state = statesById.get(id) ?? "absent";
    return allowedStates.includes(state) ? [] : `Row ${id} is ${state}, expected ${allowedStates}.`;
  });
}

async function findWrongAggregates({ database }: Deployment) {
  const { rows } = await database.$client.query(`
    select 'rating of gym' as aggregate, id from gyms where (rating_count, rating_avg) <> (
      select count(*), coalesce(round(avg(rating), 1), 0) from reviews where gym_id = gyms.id)
    union all
    select 'rating of coach', id from coaches where (rating_count, rating_avg) <> (
      select count(*), coalesce(round(avg(rating), 1), 0)
      from coach_ratings where coach_id = coaches.id)
    union all
    select 'coach rating of review', id from reviews where not exists (
      select from coach_ratings where review_id = reviews.id and rating = reviews.rating)
    union all
    select 'visit count of gym', id from gyms
    where (select count(*) from visits where gym_id = gyms.id) <> (
      select coalesce(sum(count), 0) from events where gym_id = gyms.id and kind = 'visit')`);
  return rows.map(({ aggregate, id }) => `The ${aggregate} ${id} is wrong.`);
}

async function findUnreadablePhotos({ database }: Deployment, client: HttpClient) {
  const { rows } = await database.$client.query("select id from gym_photos");
  const problems: string[] = [];
  for (const key of rows.flatMap(({ id }) => Object.values(getPhotoKeys(id)))) {
    const { bytes } = await client.get(`${PHOTO_PATH}/${key}`);
    const decoding = sharp(bytes).resize(8).toBuffer();
    await decoding.catch(() => problems.push(`The file ${key} is missing or incomplete.`));
  }
  return problems;
}

/** Compares the stored data with itself and with `journal`, after a write load has stopped. */
export async function findInconsistencies(
  deployment: Deployment,
  client: HttpClient,
  journal: WriteJournal,
) {
  return [
    ...(await findLostWrites(deployment, journal)),
    ...(await findWrongAggregates(deployment)),
    ...(await findUnreadablePhotos(deployment, client)),
  ];
}
