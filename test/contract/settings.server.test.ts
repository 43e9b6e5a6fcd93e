import { buildRefusal, describeBackends } from './backends';

function addField({ api, columnType }, label) {
  return api.post('/asset-types/{id}/fields', { path: { id: columnType.id }, body: { label, kind: 'text' } });
}

describeBackends((createOrganisation) => {
  test('an organisation patch appears in the lookups', async () => {
    const { api } = await createOrganisation();
    const body = { annual_burning_hours: 3900, energy_price_per_kwh: '0.28' };

    await api.patch('/organisation', { body });

    expect((await api.get('/lookups')).organisation).toMatchObject(body);
  });

  test('the last active admin cannot be demoted', async () => {
    const { api } = await createOrganisation();
    const { id } = (await api.get('/users')).items.find(({ role }) => role === 'admin');

    await expect(api.patch('/users/{id}', { path: { id }, body: { role: 'clerk' } })).rejects.toMatchObject(
      buildRefusal(409, 'last_admin'),
    );
  });

  test("a password reset revokes the user's token", async () => {
    const { api, addUser } = await createOrganisation();
    const clerk = await addUser('clerk');

    await api.patch('/users/{id}', { path: { id: clerk.user.id }, body: { password: 'a new password' } });

    await expect(clerk.api.get('/lookups')).rejects.toMatchObject(buildRefusal(401, 'invalid_token'));
  });

  test('the name of an asset type is unique in any case', async () => {
    const { api } = await createOrganisation();

    await expect(api.post('/asset-types', { body: { name: 'COLUMN' } })).rejects.toMatchObject(
      buildRefusal(409, 'asset_type_name_taken'),
    );
  });

  test('field_ids sets the order of the fields', async () => {
    const organisation = await createOrganisation();
    const owner = await addField(organisation, 'Owner');
    const height = await addField(organisation, 'Height (m)');

    const { fields } = await organisation.api.patch('/asset-types/{id}', {
      path: { id: owner.asset_type_id },
      body: { field_ids: [height.id, owner.id] },
    });

    expect(fields).toMatchObject([
      { key: 'height_m', order: 0 },
      { key: 'owner', order: 1 },
    ]);
  });

  test('a field that holds a value cannot be deleted', async () => {
    const organisation = await createOrganisation();
    const { id } = await addField(organisation, 'Owner');
    await organisation.addAsset('A1', { custom: { owner: 'Council' } });

    await expect(organisation.api.delete('/fields/{id}', { path: { id } })).rejects.toMatchObject(
      buildRefusal(409, 'field_has_values'),
    );
  });

  test("a type's default fault code cannot be hidden", async () => {
    const { api, columnType } = await createOrganisation();
    const path = { id: columnType.default_fault_code_id };

    await expect(api.patch('/fault-codes/{id}', { path, body: { hidden: true } })).rejects.toMatchObject(
      buildRefusal(409, 'fault_code_in_use'),
    );
  });
});
