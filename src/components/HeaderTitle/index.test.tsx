import { render, screen } from "@testing-library/react-native";
import HeaderTitle from ".";

it("lets a title without a subtitle wrap onto a second line", () => {
  render(<HeaderTitle title="Notification settings" />);

  expect(screen.getByText("Notification settings")).toHaveProp("numberOfLines", 2);
});

it("keeps a title with a subtitle on one line", () => {
  render(<HeaderTitle title="Kyz Zhibek" subtitle="Main hall" />);

  expect(screen.getByText("Kyz Zhibek")).toHaveProp("numberOfLines", 1);
});
