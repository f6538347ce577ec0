import { FIELDS_SCHEMAS, type RecordType, writeMetadataSchema } from '@doorsill/domain';
import { Router } from 'express';

import { runWriteTransaction } from '../db/writeTransaction';
import type { Dependencies } from '../dependencies';
import { getUserId } from '../http/authentication';
import { idParamsSchema, parseInput } from '../http/validation';
import { deleteRecord, type RecordRules, saveRecord } from './writeRecords';

export function createRecordRouter<Type extends RecordType>(
  { database }: Dependencies,
  rules: RecordRules<Type>
): Router {
  const router = Router();

  router.put(`/${rules.type}/:id`, async (request, response) => {
    const write = {
      ...parseInput(idParamsSchema, request.params),
      fields: parseInput(FIELDS_SCHEMAS[rules.type], request.body),
      ...parseInput(writeMetadataSchema, request.body),
    };
    const record = await runWriteTransaction(database, getUserId(response), (context) =>
      saveRecord(context, rules, write)
    );
    response.json(record);
  });

  router.delete(`/${rules.type}/:id`, async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    await runWriteTransaction(database, getUserId(response), (context) =>
      deleteRecord(context, rules, id)
    );
    response.sendStatus(204);
  });

  return router;
}
