import { screen } from "@testing-library/react-native";
import { buildErrorResponse } from "../../fakes/fake-api";
import { createFakeClock } from "../../fakes/fake-clock";
import { createFakeHardwareBack } from "../../support/hardware-back";
import { advanceTimers, renderApp } from "../../support/render-app";
import {
  createSignInApi,
  NEW_TOKEN,
  submitEmail,
  submitEmailAndCode,
} from "../../support/sign-in-steps";
import { fillField, pressControl } from "../../support/user-actions";
import { buildUser } from "../../support/user-builder";

function renderSignIn(account = buildUser()) {
  const clock = createFakeClock("2027-01-11T12:00:00Z");
  return renderApp({ api: createSignInApi(account), clock, route: ["SignIn"] });
}

describe("the email step", () => {
  it("requests a code for the trimmed, lower-cased address", async () => {
    const { api } = await renderSignIn();

    await submitEmail(" Salma@Example.com ");

    expect(api.getRequests("POST /auth/request-code")).toMatchObject([
      { body: { email: "salma@example.com", locale: "en" } },
    ]);
  });

  it("shows a field error for the address salma@", async () => {
    await renderSignIn();

    await submitEmail("salma@");

    expect(await screen.findByText("Enter an email like name@example.com.")).toBeOnTheScreen();
  });

  it.each([
    ["Terms of use", "terms"],
    ["Privacy policy", "privacy"],
  ])("links %s to /%s in the app's language", async (name, page) => {
    const { links, apiBaseUrl } = await renderSignIn();

    await pressControl(name, "link");

    expect(links.openUrl).toHaveBeenCalledWith(`${apiBaseUrl}/${page}?lang=en`);
  });

  it("offers Retry after 15 s without a response", async () => {
    const { api } = await renderSignIn();
    api.withholdResponse("POST /auth/request-code");
    await submitEmail();

    await advanceTimers(15_000);

    expect(await screen.findByRole("button", { name: "Retry" })).toBeEnabled();
  });

  it("continues with the server's countdown of 42 s when a code was already sent", async () => {
    const { api } = await renderSignIn();
    const error = { code: "code_already_sent", params: { retryAfterSeconds: 42 } };
    api.setResponse("POST /auth/request-code", buildErrorResponse(429, error));

    await submitEmail();

    expect(await screen.findByRole("button", { name: "Resend in 42 s" })).toBeDisabled();
  });

  it("shows a rate limit of 1,450 s as 25 min", async () => {
    const { api } = await renderSignIn();
    const error = { code: "rate_limited", params: { retryAfterSeconds: 1450 } };
    api.setResponse("POST /auth/request-code", buildErrorResponse(429, error));

    await submitEmail();

    expect(await screen.findByText("Too many tries. Try again in 25 min.")).toBeOnTheScreen();
  });
});

describe("the code step", () => {
  it("signs in as soon as the sixth digit is entered", async () => {
    const { tokenStorage } = await renderSignIn();

    await submitEmailAndCode();

    expect(await tokenStorage.getToken()).toBe(NEW_TOKEN);
  });

  it("clears an incorrect code and shows the remaining attempts", async () => {
    const { api } = await renderSignIn();
    const error = { code: "code_incorrect", params: { remainingAttemptCount: 4 } };
    api.setResponse("POST /auth/verify-code", buildErrorResponse(422, error));

    await submitEmailAndCode();

    expect(await screen.findByText("That code isn’t right. Tries left: 4.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Sign-in code")).toHaveDisplayValue("");
  });

  it("sends the same code on Retry after a timeout", async () => {
    const { api } = await renderSignIn();
    api.withholdResponse("POST /auth/verify-code");
    await submitEmailAndCode();
    await advanceTimers(15_000);

    await pressControl("Retry");

    expect(api.getRequests("POST /auth/verify-code")[1]?.body).toMatchObject({ code: "012345" });
  });

  it("allows a resend once the clock is 60 s later, although no timer ran meanwhile", async () => {
    const { api, clock } = await renderSignIn();
    await submitEmail();
    clock.setCurrentTime("2027-01-11T12:01:00Z");

    await pressControl("Resend code");

    expect(api.getRequests("POST /auth/request-code")).toHaveLength(2);
  });

  it("returns to the email step on Android's back button", async () => {
    const pressBack = createFakeHardwareBack();
    await renderSignIn();
    await submitEmail();

    await pressBack();

    expect(await screen.findByLabelText("Email")).toBeOnTheScreen();
  });

  it("returns to the typed address on Change email", async () => {
    await renderSignIn();
    await submitEmail("slama@example.com");

    await pressControl("Change email");

    expect(screen.getByLabelText("Email")).toHaveDisplayValue("slama@example.com");
  });
});

describe("the display name step", () => {
  it("saves the name of a new account", async () => {
    const { api } = await renderSignIn(buildUser({ displayName: null }));
    await submitEmailAndCode();

    await fillField("Display name", " سلمى ");
    await pressControl("Continue");

    expect(api.getRequests("PATCH /me")).toMatchObject([{ body: { displayName: "سلمى" } }]);
  });
});
