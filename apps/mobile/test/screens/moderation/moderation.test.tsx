import { screen } from "@testing-library/react-native";
import type { Report, ReportedContent } from "@/types/api.generated";
import { buildErrorResponse, createFakeApi } from "../../fakes/fake-api";
import { buildPage } from "../../support/gym-builders";
import { renderApp } from "../../support/render-app";
import { fillField, pressButtons, pressControl } from "../../support/user-actions";
import { buildUser } from "../../support/user-builder";

const BAN_ENDPOINT = "PUT /moderation/banned-users/author-1";

const content: ReportedContent = {
  author: { id: "author-1", displayName: "Omar", isBanned: false, isModerator: false },
  gym: { id: "gym-1", name: "Nile Boxing Club", isPublic: true, isSuspended: false },
  coach: null,
  paragraphs: ["Buy protein from me."],
  whatsapp: null,
  rating: 1,
  photo: null,
  reviewText: null,
  contentHash: "first-version",
};

function buildQueue(overrides: Partial<Report> = {}) {
  const report: Report = {
    id: "report-1",
    targetType: "review",
    targetId: "review-1",
    reason: "spam",
    details: null,
    createdAt: "2027-01-11T10:00:00Z",
    content,
    hasContentChanged: false,
    ...overrides,
  };
  return buildPage([report]);
}

function renderModeration(queue = buildQueue()) {
  const api = createFakeApi();
  api.setResponse("GET /moderation/reports", queue);
  api.setResponse(BAN_ENDPOINT, null);
  return renderApp({ api, account: buildUser({ isModerator: true }), route: ["Moderation"] });
}

it("offers only Dismiss for content that was deleted", async () => {
  await renderModeration(buildQueue({ content: null }));

  expect(await screen.findByRole("button", { name: "Dismiss" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Remove|More actions/ })).toBeNull();
});

it("shows the new text when a removal is refused because the content changed", async () => {
  const { api } = await renderModeration();
  await pressButtons("Remove");
  api.setResponse(
    "POST /moderation/reports/report-1/remove-content",
    buildErrorResponse(409, { code: "content_changed" }),
  );
  api.setResponse(
    "GET /moderation/reports",
    buildQueue({
      hasContentChanged: true,
      content: { ...content, paragraphs: ["A fair review."] },
    }),
  );

  await pressButtons("Remove review");

  expect(await screen.findByText("A fair review.")).toBeOnTheScreen();
  expect(screen.getByText("Edited since the report")).toBeOnTheScreen();
});

it("asks for a reason before suspending a gym", async () => {
  await renderModeration(buildQueue({ targetType: "gym" }));

  await pressButtons("Suspend", "Suspend gym");

  expect(await screen.findByText("Write the reason.")).toBeOnTheScreen();
});

describe("banning the author", () => {
  async function fillBanForm() {
    const app = await renderModeration();
    await pressButtons("More actions", "Ban Omar");
    await fillField("Reason", "Spam.");
    return app;
  }

  it("keeps their content by default", async () => {
    const { api } = await fillBanForm();

    await pressButtons("Ban user");

    expect(api.getRequests(BAN_ENDPOINT)).toMatchObject([
      { body: { reason: "Spam.", shouldRemoveContent: false } },
    ]);
  });

  it("removes their content when the moderator chooses that", async () => {
    const { api } = await fillBanForm();

    await pressControl(/^Remove them all/, "radio");
    await pressButtons("Ban user");

    expect(api.getRequests(BAN_ENDPOINT)).toMatchObject([{ body: { shouldRemoveContent: true } }]);
  });

  it("keeps the reason when the ban fails and the report has left the queue", async () => {
    const { api } = await fillBanForm();
    api.setResponse(BAN_ENDPOINT, buildErrorResponse(500, { code: "internal_error" }));
    api.setResponse("GET /moderation/reports", buildPage([]));

    await pressButtons("Ban user");

    expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Spam.");
  });
});
