import { createServer } from "node:http";

/** Finds every address at the same coordinates. */
export class FakeNominatimServer {
  /** While set, a request is never answered. */
  isHanging = false;

  readonly server = createServer((_request, response) => {
    if (!this.isHanging) response.end('[{"lat":"30","lon":"31"}]');
  });
}
