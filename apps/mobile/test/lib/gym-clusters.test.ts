import { createClusterFinder } from "@/lib/gym-clusters";
import { getEnclosingRegion } from "@/lib/map-region";

const GYMS = Array.from({ length: 2000 }, (_, index) => ({
  id: `gym-${index}`,
  lat: 29.9 + Math.floor(index / 40) * 0.005,
  lng: 31.1 + (index % 40) * 0.008,
}));

it("draws 2,000 gyms as fewer than 100 markers", () => {
  expect(createClusterFinder(GYMS)(getEnclosingRegion(GYMS)).length).toBeLessThan(100);
});

it("counts each of 2,000 gyms in exactly one marker", () => {
  const clusters = createClusterFinder(GYMS)(getEnclosingRegion(GYMS));

  expect(clusters.reduce((total, { gymCount }) => total + gymCount, 0)).toBe(2000);
});

it("splits a cluster of two gyms in its expanded region", () => {
  const findClusters = createClusterFinder(GYMS.slice(0, 2));
  const [cluster] = findClusters({ lat: 30, lng: 31, latDelta: 4, lngDelta: 4 });

  const ids = findClusters(cluster.expandedRegion).map(({ id }) => id);

  expect(ids).toEqual(["gym-0", "gym-1"]);
});
