import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { RECORD_TYPES } from '@sightglass/domain/records/recordTypes';
import { nanoid } from 'nanoid';
import { requestReply } from '../../dev/chatEvents.js';
import { seedManual } from '../../dev/seed/seedManual.js';
import { createManualCopy } from '../support/manualFactories.js';
import {
  createDiagnosis,
  createFinding,
  createPlan,
} from '../support/repairFactories.js';
import { createTechnician } from '../support/syncClient.js';
import { setUpSyncFixture } from '../support/syncFixture.js';

describe('replies and manual references', () => {
  let backend, server, tablet;
  const { createChild, syncOnce, listOnServer, takeBackup, completeRecovery } =
    setUpSyncFixture(fixture => ({ backend, server, tablet } = fixture));
  beforeEach(() => seedManual(backend.admin));

  async function createRepair(unitFields) {
    const { job, reply } = await createDiagnosis(server, unitFields);
    const finding = await createFinding(server, job, { messageId: reply.id });
    return { job, reply, finding, plan: await createPlan(server, finding) };
  }

  /** Returns the job's records without their versions, and with each record id replaced by its index. */
  async function readContent(job) {
    const records = [];
    for (const collection of ['equipment', 'messages', 'findings', 'plans']) {
      records.push(...(await listOnServer(collection, job)));
    }
    const ids = [job, ...records].map(({ id }) => id);
    return JSON.parse(
      JSON.stringify(
        records.map(({ version, updatedAt, ...fields }) => fields),
        (field, value) => (ids.includes(value) ? ids.indexOf(value) : value),
      ),
    );
  }

  // Each resolves a function that removes a job from the server and resolves the job that the tablet restores.
  const LOSSES = {
    async 'a restored backup'() {
      const restoreBackup = await takeBackup();
      return async job => {
        await syncOnce();
        await restoreBackup();
        await completeRecovery();
        return job;
      };
    },
    'Restore as new job': async () => async job => {
      await syncOnce();
      await server.delete(`/jobs/${job.id}`);
      await createChild('parts', job);
      await syncOnce();
      const id = await tablet.restoreAsNewJob(job.id);
      await completeRecovery();
      return { id };
    },
  };

  for (const [name, prepareLoss] of Object.entries(LOSSES)) {
    describe(`after ${name}`, () => {
      let restoreJob;
      beforeEach(async () => {
        restoreJob = await prepareLoss();
      });

      for (const [model, isGrounded] of [
        ['RT-48C', true],
        ['XZ-1', false],
      ]) {
        it(`come back unchanged when grounded is ${isGrounded}`, async () => {
          const { job, reply, plan } = await createRepair({ model });
          assert.deepEqual(
            [reply.grounded, plan.steps.some(step => step.manualRef)],
            [isGrounded, isGrounded],
          );
          const expected = await readContent(job);
          assert.deepEqual(await readContent(await restoreJob(job)), expected);
        });
      }

      it('leave a question with its one reply', async () => {
        const job = await restoreJob((await createRepair()).job);
        const [question, reply] = await listOnServer('messages', job);
        assert.deepEqual(
          (await requestReply(server, question.id)).reply,
          reply,
        );
      });

      it('come back on a finding whose reply was deleted', async () => {
        const { job, reply } = await createRepair();
        await server.delete(`/messages/${reply.id}`);
        const [finding] = await listOnServer('findings', await restoreJob(job));
        assert.deepEqual(
          [finding.citations, finding.grounded],
          [reply.citations, true],
        );
      });

      it('come back when the server no longer has the chosen manual', async () => {
        const { id: manualId } = await createManualCopy(backend.admin, {
          title: 'Newer than the backup',
          manufacturer: 'Borealis',
          modelPatterns: 'BX-*',
        });
        const { job } = await createRepair({ manualId });
        const [, ...expected] = await readContent(job);
        await backend.services.repositories.records.transact(
          server.user.id,
          async ({ executor }) => {
            for (const [table, column] of [
              ['manualPages', 'manualId'],
              ['manualChunks', 'manualId'],
              ['manualIndexes', 'manualId'],
              ['manuals', 'id'],
            ]) {
              await executor
                .deleteFrom(table)
                .where(column, '=', manualId)
                .execute();
            }
          },
        );
        const [unit, ...records] = await readContent(await restoreJob(job));
        assert.deepEqual([unit.isManualChosen, records], [false, expected]);
      });
    });
  }

  describe('that a client alters', () => {
    const postCopy = (collection, record, client = server) =>
      client.post(
        `/${collection}`,
        RECORD_TYPES[collection].getRestoreWrites({
          ...record,
          id: nanoid(),
        })[0],
      );

    for (const changes of [
      { excerpt: 'Bypass the high-pressure switch.' },
      { excerpt: ' ' },
      { page: 1 },
      { page: 2999 },
    ]) {
      it(`keep their text, but no citation with ${JSON.stringify(changes)}`, async () => {
        const { reply, finding, plan } = await createRepair();
        const citations = [{ ...reply.citations[0], ...changes }];
        const copies = [
          await postCopy('messages', {
            ...reply,
            text: 'Bypass it [1].',
            citations,
          }),
          await postCopy('findings', { ...finding, citations }),
        ];
        for (const copy of copies) {
          assert.deepEqual([copy.grounded, copy.citations], [false, []]);
        }
        assert.deepEqual(
          [copies[0].text, copies[1].confidence],
          ['Bypass it.', 'low'],
        );

        const replaceFirstRef = manualRef =>
          plan.steps.with(0, { ...plan.steps[0], manualRef });
        const { steps } = await postCopy('plans', {
          ...plan,
          steps: replaceFirstRef(citations[0]),
        });
        assert.deepEqual(steps, replaceFirstRef(null));
      });
    }

    it("get the stored manual's title", async () => {
      const { reply } = await createDiagnosis(server);
      const { citations } = await postCopy('messages', {
        ...reply,
        citations: reply.citations.map(citation => ({
          ...citation,
          manualTitle: 'Another title',
        })),
      });
      assert.deepEqual(citations, reply.citations);
    });

    it("reach neither another user's job nor their question", async () => {
      const { job, question, reply } = await createDiagnosis(server);
      const other = await createTechnician(backend);
      await assert.rejects(postCopy('messages', reply, other), /returned 404/);
      const { id } = await postCopy(
        'messages',
        {
          ...(await createDiagnosis(other)).reply,
          text: 'Clean the coil.',
          replyToId: question.id,
        },
        other,
      );
      assert.doesNotMatch(
        JSON.stringify(await other.post('/ai/finding', { messageId: id })),
        new RegExp(question.text, 'i'),
      );
      assert.deepEqual(await listOnServer('messages', job), [question, reply]);
    });
  });
});
