import { type HomeAway, homeAwaySchema } from "@squadsheet/domain";
import { SegmentedControl } from "@squadsheet/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

interface HomeAwayControlProps {
  value: HomeAway;
  onChange: (value: HomeAway) => void;
}

export function HomeAwayControl(props: HomeAwayControlProps): ReactElement {
  const { t } = useTranslation();
  const options = homeAwaySchema.options.map((value) => ({ value, label: t(`homeAway.${value}`) }));
  return <SegmentedControl {...props} options={options} />;
}
