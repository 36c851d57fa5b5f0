import { callApi } from './api.js';
import { getClubId, handleSubmit } from './dom.js';

/**
 * Uploads the chosen image and returns its file ID, or null if none is chosen.
 * @param {FormData} fields
 */
async function uploadImage(fields) {
  const image = fields.get('image');
  if (!(image instanceof File) || !image.name) return null;
  const fileId = crypto.randomUUID();
  const body = new FormData();
  body.set('file', image);
  await callApi('PUT', `/clubs/${getClubId()}/files/${fileId}`, body);
  return fileId;
}

/**
 * Returns the poll in fields, or null if its question and options are empty.
 * @param {FormData} fields
 */
function readPoll(fields) {
  const question = String(fields.get('question'));
  const options = String(fields.get('options'))
    .split('\n')
    .filter((line) => line.trim());
  if (!question && options.length === 0) return null;
  const closesAt = String(fields.get('closesAt'));
  return {
    id: crypto.randomUUID(),
    question,
    options,
    closesAt: closesAt ? new Date(closesAt) : null,
  };
}

handleSubmit('post-form', async (fields) => {
  await callApi('PUT', `/news/${crypto.randomUUID()}`, {
    clubId: getClubId(),
    title: fields.get('title'),
    body: fields.get('body'),
    imageFileId: await uploadImage(fields),
    poll: readPoll(fields),
    publishedAt: new Date(),
  });
  return 'Post published';
});
