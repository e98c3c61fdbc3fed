export const examples = {
  title: "Can you find the dead zones?",
  message: "These surveys are simulated. Open one and explore.",
} as const;
