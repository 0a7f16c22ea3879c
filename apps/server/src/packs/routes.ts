import { LANGUAGES } from '@flatleaf/contract/languages';
import type { PackList } from '@flatleaf/contract/packs';
import { Router } from 'express';

import { Refusal } from '../refusal';
import type { ShelvedPack } from './shelf';

export function packRoutes(shelf: ShelvedPack[]): Router {
  return Router()
    .get('/', (_request, response) => {
      response.json({ packs: shelf.map(({ pack }) => pack) } satisfies PackList);
    })
    .get('/:code', ({ params }, response) => {
      const content = shelf.find(({ pack }) => pack.code === params.code)?.content;
      if (!content) {
        const name = LANGUAGES.find(({ code }) => code === params.code)?.name ?? 'such';
        throw new Refusal('not-found', `This server has no ${name} language pack.`);
      }
      response.type('application/gzip');
      if (typeof content === 'string') response.sendFile(content, { dotfiles: 'allow' });
      else response.send(content);
    });
}
