import { useTranslation } from "react-i18next";
import { ExternalLink, FileText, MessageCircle, Phone } from "../../assets/icons";
import Card from "../../components/common/Card";
import { MenuItem } from "../../components/common/Menu";
import Screen, { Body } from "../../components/common/Screen";
import Txt from "../../components/common/Txt";
import useOpenLink from "../../hooks/common/useOpenLink";

const PUBLIC_HELP = {
  corner: {
    icon: ExternalLink,
    address: "https://www.mhlw.go.jp/general/seido/chihou/kaiketu/soudan.html",
  },
  hotline: { icon: Phone, address: "tel:0120-811-610" },
  freelance: { icon: ExternalLink, address: "https://freelance110.mhlw.go.jp/" },
};

export default function WhereToAskScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const open = useOpenLink();
  return (
    <Screen title={t("help.title")}>
      <Body>
        <Card title={t("help.shop")}>
          <Txt>{t("help.shopText")}</Txt>
          <MenuItem
            icon={MessageCircle}
            label={t("report.open")}
            onPress={() => navigation.navigate("Report", params)}
          />
        </Card>
        <Card title={t("help.keep")}>
          <Txt>{t("help.keepText")}</Txt>
          <MenuItem
            icon={FileText}
            label={t("document.title")}
            onPress={() => navigation.navigate("Document", params)}
          />
        </Card>
        <Card title={t("help.public")}>
          {Object.entries(PUBLIC_HELP).map(([key, { icon, address }]) => (
            <MenuItem
              key={key}
              icon={icon}
              label={t(`help.places.${key}.name`)}
              hint={`${t(`help.places.${key}.hint`)}\n${address.replace("tel:", "")}`}
              onPress={() => open(address)}
            />
          ))}
        </Card>
        <Card title={t("help.know")}>
          <Txt>{t("help.rights")}</Txt>
          <Txt>{t("help.expiry")}</Txt>
          <Txt>{t("help.noAdvice")}</Txt>
        </Card>
      </Body>
    </Screen>
  );
}
