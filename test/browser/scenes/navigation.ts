import { navigate } from "../support/appDriver";

export const scenes = [
  {
    name: "navigation",
    async run(page, capture) {
      await navigate(page, "/missing");
      await capture("not-found");
    },
  },
];
