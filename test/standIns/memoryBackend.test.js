import axios from 'axios';
import { memoryBackend } from './memoryBackend.js';

test('a delayed call is answered after one that was made later', async () => {
  const backend = memoryBackend();
  const http = axios.create({ adapter: backend.adapter });
  const answered = [];
  const note = ({ config }) => answered.push(config.url);

  backend.delay(/health/, 50);
  await Promise.all([
    http.get('/health').then(note),
    http.post('/auth/code', { email: 'meera@example.com' }).then(note),
  ]);
  expect(answered).toEqual(['/auth/code', '/health']);
});
