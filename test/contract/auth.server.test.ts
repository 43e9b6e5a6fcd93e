import { randomUUID } from 'node:crypto';

import { buildRefusal, buildSyncItem, describeBackends } from './backends';

describeBackends((createOrganisation) => {
  test("sign-in returns the role's permissions", async () => {
    const { addUser } = await createOrganisation();

    const operative = await addUser('operative');

    expect(operative.permissions).toEqual(['read_assets', 'report_faults', 'edit_assets', 'complete_work']);
  });

  test('a wrong password is refused', async () => {
    const { addUser, signIn } = await createOrganisation();
    const { user } = await addUser('clerk');

    await expect(signIn({ email: user.email, password: 'wrong password' })).rejects.toMatchObject(
      buildRefusal(401, 'invalid_credentials'),
    );
  });

  test('a call without a token is refused', async () => {
    const { createClient } = await createOrganisation();

    await expect(createClient().get('/lookups')).rejects.toMatchObject(buildRefusal(401, 'invalid_token'));
  });

  test("a call outside the role's permissions is refused", async () => {
    const { addUser } = await createOrganisation();
    const clerk = await addUser('clerk');

    await expect(clerk.api.get('/tickets')).rejects.toMatchObject(buildRefusal(403, 'not_permitted'));
  });

  test("a deactivated user's sync is applied and answered with 401", async () => {
    const { api, addUser, addAsset, getAsset } = await createOrganisation();
    const operative = await addUser('operative');
    const asset = await addAsset('A1');
    await api.patch('/users/{id}', { path: { id: operative.user.id }, body: { active: false } });
    const items = [
      buildSyncItem({ kind: 'create_fault', payload: { id: randomUUID(), asset_id: asset.id } }),
    ];

    await expect(operative.api.post('/sync', { body: { items } })).rejects.toMatchObject(
      buildRefusal(401, 'user_deactivated', { results: [{ outcome: 'applied' }] }),
    );
    expect((await getAsset(asset.id)).status).toBe('faulty');
  });
});
