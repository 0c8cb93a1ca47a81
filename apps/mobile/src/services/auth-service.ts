import { readBody, type ApiClient } from "@/lib/api-client";
import type { CodeRequest, CodeVerification, SignInResult } from "@/types/api.generated";

export function requestCode(api: ApiClient, body: CodeRequest): Promise<void> {
  return readBody(api.POST("/auth/request-code", { body }));
}

export function verifyCode(api: ApiClient, body: CodeVerification): Promise<SignInResult> {
  return readBody(api.POST("/auth/verify-code", { body }));
}

/** `token` is a parameter because the store no longer holds it when this request is sent. */
export function revokeToken(api: ApiClient, token: string): Promise<void> {
  return readBody(api.POST("/auth/sign-out", { headers: { Authorization: `Bearer ${token}` } }));
}
