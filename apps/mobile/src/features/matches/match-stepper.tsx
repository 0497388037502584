import { Stepper } from "@squadsheet/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

const STEPS = ["poll", "squad", "notice"] as const;

export function MatchStepper({
  currentStep,
}: {
  currentStep: (typeof STEPS)[number];
}): ReactElement {
  const { t } = useTranslation("matches");
  const currentIndex = STEPS.indexOf(currentStep);
  return (
    <Stepper
      steps={STEPS.map((step) => t(`steps.${step}`))}
      currentIndex={currentIndex}
      accessibleName={t("steps.current", {
        stepNumber: currentIndex + 1,
        step: t(`steps.${currentStep}`),
      })}
    />
  );
}
