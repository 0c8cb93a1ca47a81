import type { TestApp } from "./test-app.js";

interface SignedIn {
  id: string;
  token: string;
}

/** Builders and requests for both sides of a link. Each gym and coach carries its user's token. */
export function createCoachScenarios({ client, createUser, createGym, createCoach }: TestApp) {
  async function createOwnedGym(values: Parameters<typeof createGym>[0] = {}) {
    const { id, token, email } = await createUser();
    return { ...(await createGym({ ownerId: id, ...values })), token, ownerEmail: email };
  }

  async function createSignedInCoach(values: Parameters<typeof createCoach>[0] = {}) {
    const { id, token } = await createUser();
    return { ...(await createCoach({ userId: id, ...values })), userId: id, token };
  }

  function sendInvitation({ token }: { token: string }, gymId: string, claimedCoachId?: string) {
    return client.put(`/me/coach-profile/invitations/${gymId}`, {
      token,
      body: { claimedCoachId },
    });
  }

  function acceptInvitation({ id, token }: SignedIn, coachId: string, claimedCoachId?: string) {
    return client.post(`/gyms/${id}/coaches/${coachId}/accept`, {
      token,
      body: { claimedCoachId },
    });
  }

  async function listGymCoaches({ id, token }: SignedIn) {
    return (await client.get(`/gyms/${id}/coaches`, { token })).body.items;
  }

  async function getCoachProfile({ token }: { token: string }) {
    return (await client.get("/me/coach-profile", { token })).body;
  }

  async function getPublicGym(gymId: string) {
    return (await client.get(`/gyms/${gymId}`)).body;
  }

  return {
    createOwnedGym,
    createSignedInCoach,
    sendInvitation,
    acceptInvitation,
    listGymCoaches,
    getCoachProfile,
    getPublicGym,
  };
}
