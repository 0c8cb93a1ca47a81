import type { TestApp } from "./test-app.js";

interface GymWithToken {
  id: string;
  token: string;
}

/** Builders and requests for both sides of a link. Each gym and coach carries its user's token. */
export function createCoachScenarios({ client, createUser, createOwnedGym, createCoach }: TestApp) {
  async function createGymWithToken(values: Parameters<typeof createOwnedGym>[0] = {}) {
    const { gym, token } = await createOwnedGym(values);
    return { ...gym, token };
  }

  async function createCoachWithToken(values: Parameters<typeof createCoach>[0] = {}) {
    const { id, token } = await createUser();
    return { ...(await createCoach({ userId: id, ...values })), userId: id, token };
  }

  function sendInvitation({ token }: { token: string }, gymId: string, claimedCoachId?: string) {
    return client.put(`/me/coach-profile/invitations/${gymId}`, {
      token,
      body: { claimedCoachId },
    });
  }

  function acceptInvitation({ id, token }: GymWithToken, coachId: string, claimedCoachId?: string) {
    return client.post(`/gyms/${id}/coaches/${coachId}/accept`, {
      token,
      body: { claimedCoachId },
    });
  }

  async function listGymCoaches({ id, token }: GymWithToken) {
    return (await client.get(`/gyms/${id}/coaches`, { token })).body.items;
  }

  async function getCoachProfile({ token }: { token: string }) {
    return (await client.get("/me/coach-profile", { token })).body;
  }

  async function getPublicGym(gymId: string) {
    return (await client.get(`/gyms/${gymId}`)).body;
  }

  return {
    createGymWithToken,
    createCoachWithToken,
    sendInvitation,
    acceptInvitation,
    listGymCoaches,
    getCoachProfile,
    getPublicGym,
  };
}
