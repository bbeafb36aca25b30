import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { PHOTOS_PER_REQUEST, captionSchema } from '#rules/photo';
import { sentenceFor } from '@/constants/refusals';
import { useOutbox } from '@/store/outbox/useOutbox';
import { inTurn } from '@/utils/inTurn';
import { bytesAt, unsentPhotos } from '@/utils/photoFiles';
import { WHOLE } from './cropBox';
import { newPhoto } from './photoWrites';
import { preparePhoto } from './preparePhoto';

/** The photos that are chosen but not queued yet, for a request that has `taken` of its places already. */
export function useChosenPhotos(request, taken) {
  const outbox = useOutbox();
  const [photos, show] = useState([]);
  const [problems, setProblems] = useState([]);
  const [tasks, setTasks] = useState(0);
  // One at a time, since a decoded picture takes tens of megabytes.
  const [whenFree] = useState(inTurn);
  const latest = useRef(photos);

  const setPhotos = (next) => show((latest.current = next));
  const change = (id, fields) =>
    setPhotos(latest.current.map((held) => (held.id === id ? { ...held, ...fields } : held)));
  const remove = (id) => setPhotos(latest.current.filter((held) => held.id !== id));
  const report = (problem) => setProblems((earlier) => [...earlier, problem]);

  function work(task) {
    setProblems([]);
    setTasks((count) => count + 1);
    return whenFree(task).finally(() => setTasks((count) => count - 1));
  }

  async function take({ uri: source, name }) {
    const called = name ? `“${name}”` : 'That file';
    if (taken + latest.current.length >= PHOTOS_PER_REQUEST) {
      return report(`${called} was left out: a booking holds ${PHOTOS_PER_REQUEST} photos at most.`);
    }
    const prepared = await preparePhoto(source, WHOLE).catch(() => null);
    if (!prepared) return report(`${called} is not a picture that Gateboard can read.`);
    return setPhotos([
      ...latest.current,
      { ...prepared, id: randomUUID(), source, whole: prepared, box: WHOLE, caption: '' },
    ]);
  }

  async function queue({ id, uri, width, height, caption }) {
    try {
      const file = await bytesAt(uri);
      await unsentPhotos.put(id, file);
      const bytes = file.byteLength;
      await outbox.add(newPhoto(request, { id, width, height, bytes, caption: captionSchema.parse(caption) }));
      remove(id);
    } catch {
      setProblems([sentenceFor({ key: 'not_stored' })]);
      await unsentPhotos.remove(id).catch(() => {});
    }
  }

  return {
    photos,
    problems,
    busy: tasks > 0,
    room: PHOTOS_PER_REQUEST - taken - photos.length,
    remove,
    setCaption: (id, caption) => change(id, { caption }),
    add: (pictures) =>
      work(async () => {
        for (const picture of pictures) await take(picture);
      }),
    crop: ({ id, source }, box) =>
      work(() =>
        preparePhoto(source, box).then(
          (prepared) => change(id, { ...prepared, box }),
          () => report('That photo could not be cropped.'),
        ),
      ),
    /** Resolves to whether all of them are now safe in the outbox. Any that are not stay chosen. */
    queueAll: () =>
      work(async () => {
        for (const photo of latest.current) await queue(photo);
        return latest.current.length === 0;
      }),
  };
}
