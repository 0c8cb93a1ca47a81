import { searchAreas } from "@/domain/area-search";
import { GOVERNORATES } from "../support/reference-data";

it.each(["Dokki", " dokki ", "El-Doqi", "dokky", "الدقي", "دقى", "الدُّقّي"])(
  "finds Dokki for %p",
  (query) => {
    const districtIds = searchAreas(GOVERNORATES, query).map(({ district }) => district?.id);

    expect(districtIds).toEqual(["dokki"]);
  },
);

it.each(["city nasr", "nasrcity", "مدينه نصر"])("finds Nasr City for %p", (query) => {
  expect(searchAreas(GOVERNORATES, query)[0]?.district?.id).toBe("nasr-city");
});

it("finds a governorate without a district", () => {
  expect(searchAreas(GOVERNORATES, "جيزه")).toMatchObject([
    { governorate: { id: "giza" }, district: null },
  ]);
});

it("finds nothing for an unknown name", () => {
  expect(searchAreas(GOVERNORATES, "Paris")).toEqual([]);
});
