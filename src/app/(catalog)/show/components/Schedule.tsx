import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Card from "@/components/Card";
import Divider from "@/components/Divider";
import IconRow from "@/components/IconRow";
import Text from "@/components/Text";
import type { City, Performance } from "@/lib/api/generated/types.gen";
import PerformanceRow from "./PerformanceRow";

type Props = {
  schedule: { cityId: string; performances: Performance[] }[];
  cities: City[];
  now: number;
};

export default function Schedule({ schedule, cities, now }: Props): ReactElement {
  const { t } = useTranslation("show");

  if (schedule.length === 0) {
    return (
      <Card>
        <IconRow icon="calendar" text={t("noDates.title")} description={t("noDates.message")} />
      </Card>
    );
  }

  return (
    <>
      {schedule.map(({ cityId, performances }) => {
        const cityName = cities.find(({ id }) => id === cityId)?.name ?? "";
        return (
          <Card key={cityId}>
            <Text variant="section" role="heading">
              {cityName}
            </Text>
            {performances.map((performance) => (
              <Fragment key={performance.id}>
                <Divider />
                <PerformanceRow performance={performance} cityName={cityName} now={now} />
              </Fragment>
            ))}
          </Card>
        );
      })}
    </>
  );
}
